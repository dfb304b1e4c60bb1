import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { prebuildProjects } from './expo-cli';

let manifest: string;
let infoPlist: string;

beforeAll(() => {
  const projectDirectory = prebuildProjects();
  const readOutput = (filePath: string) =>
    readFileSync(path.join(projectDirectory, filePath), 'utf8');
  manifest = readOutput('android/app/src/main/AndroidManifest.xml');
  infoPlist = readOutput('ios/Psolace/Info.plist');
  return () => rmSync(projectDirectory, { recursive: true });
});

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

describe('the Android manifest', () => {
  it('requests only permissions that the app uses', () => {
    expect(listMatches(manifest, /android\.permission\.(\w+)"(?![^>]*"remove")/g)).toEqual([
      'CAMERA',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('removes the unused permissions that libraries add', () => {
    expect(listMatches(manifest, /android\.permission\.(\w+)"[^>]*"remove"/g)).toEqual([
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('turns cloud backup off', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it('uses the rules that exclude files and databases from device transfer', () => {
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
    );
  });

  it('allows no cleartext traffic', () => {
    expect(manifest).not.toContain('usesCleartextTraffic');
  });
});

describe('the iOS Info.plist', () => {
  it('has a usage description only for what the app uses', () => {
    expect(listMatches(infoPlist, /<key>NS(\w+)UsageDescription</g)).toEqual([
      'Camera',
      'FaceID',
      'PhotoLibrary',
    ]);
  });

  it('has no default usage description', () => {
    expect(infoPlist).not.toContain('Allow $(PRODUCT_NAME)');
  });

  it('allows no arbitrary loads', () => {
    expect(infoPlist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });
});
