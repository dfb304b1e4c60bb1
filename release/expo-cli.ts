import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');

interface ExpoOptions {
  apiUrl?: string;
  projectDirectory?: string;
}

/** Runs an Expo command on the production app and returns its output. */
export function runExpo(
  commandArguments: string[],
  { apiUrl = 'https://api.example.com', projectDirectory = APP_DIRECTORY }: ExpoOptions = {},
): string {
  return execFileSync('npx', ['expo', ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Exports the release bundle of `platform` to a new temporary directory, and returns its path. */
export function exportBundle(platform: string, flags: string[] = []): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'psolace-export-'));
  runExpo(['export', '--platform', platform, '--output-dir', outputDirectory, ...flags]);
  return outputDirectory;
}

/** Generates the native projects in a temporary copy of the app, and returns its path. */
export function prebuildProjects(): string {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'psolace-prebuild-'));
  for (const name of ['app.config.ts', 'app.json', 'assets', 'modules', 'package.json']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], { projectDirectory });
  return projectDirectory;
}
