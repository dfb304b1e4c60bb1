import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { TEST_LOGINS } from '../apps/api/dev/test-logins';
import { exportBundle, runExpo } from './expo-cli';

it.each(['', 'http://api.example.com', 'https://'])(
  'refuses to build with EXPO_PUBLIC_API_URL="%s"',
  (apiUrl) => {
    expect(() => runExpo(['config'], { apiUrl })).toThrow('must be an https address');
  },
);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bytecode: Buffer;
  let sourcePaths: string[];

  beforeAll(() => {
    const outputDirectory = exportBundle(platform, ['--source-maps']);
    const readOutput = (filePath: string) => readFileSync(path.join(outputDirectory, filePath));
    const bundlePath = JSON.parse(String(readOutput('metadata.json'))).fileMetadata[platform]
      .bundle;
    bytecode = readOutput(bundlePath);
    sourcePaths = JSON.parse(String(readOutput(`${bundlePath}.map`))).sources;
    return () => rmSync(outputDirectory, { recursive: true });
  });

  it('contains the API address', () => {
    expect(bytecode.includes('https://api.example.com')).toBe(true);
  });

  it('contains no test password', () => {
    expect(bytecode.includes(TEST_LOGINS.empty.password)).toBe(false);
  });

  it('contains the routes and nothing from dev/ or test/', () => {
    const ownPaths = sourcePaths.filter((sourcePath) => !sourcePath.includes('node_modules'));

    expect(ownPaths).toContain('/apps/mobile/app/_layout.tsx');
    expect(ownPaths.filter((sourcePath) => /\/(dev|test)\/|\.test\./.test(sourcePath))).toEqual([]);
  });

  it('contains no browser renderer', () => {
    expect(
      sourcePaths.filter((sourcePath) => /\/react-(native-web|dom)\//.test(sourcePath)),
    ).toEqual([]);
  });
});
