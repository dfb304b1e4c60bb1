// Fails when `npm run generate` changes a file: a migration, openapi.json or the app's API types.
import { execSync } from 'node:child_process';

function readWorkingTreeChanges(): string {
  return execSync('git status --porcelain --untracked-files=all && git diff', {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

const changesBefore = readWorkingTreeChanges();
execSync('npm run generate');

if (readWorkingTreeChanges() !== changesBefore) {
  console.error(
    'Generated files were out of date and have been rewritten. Review and commit them.',
  );
  process.exitCode = 1;
}
