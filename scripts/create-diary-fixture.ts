// Saves a database and an export of the current schema and format, which later versions must open.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BACKUP_FORMAT_VERSION } from '@psolace/core/backup';
import { buildPopulatedDiaryTables } from '@psolace/core/testing/backup';
import { buildProfile } from '@psolace/core/testing/profile';
import { sql } from 'drizzle-orm';

import migrations from '@/db/migrations/statements.json';
import { exportDiary } from '@/services/backup/export-diary';

import { openNodeDiaryStorage, UNATTENDED_CONTROLS } from '../dev/node/diary-storage';
import { writeDiary } from '../dev/node/write-diary';

const outputDirectory = `apps/mobile/test/fixtures/schema-${migrations.length}-format-${BACKUP_FORMAT_VERSION}`;
if (fs.existsSync(outputDirectory)) {
  throw new Error(`${outputDirectory} exists, and a released fixture must not change`);
}

const workingDirectory = fs.mkdtempSync(path.join(tmpdir(), 'psolace-fixture-'));
const profile = buildProfile({ reminderTime: '20:00' });
const storage = await openNodeDiaryStorage(workingDirectory, profile.userId);
// Export and restore never decode a photo, so its path serves as distinctive content.
await writeDiary(storage, { ...buildPopulatedDiaryTables(), profiles: [profile] }, (photoPath) =>
  Buffer.from(photoPath),
);
const { uri } = await exportDiary(
  storage,
  { includePrivatePhotos: true, decimalSeparator: '.' },
  UNATTENDED_CONTROLS,
);

fs.mkdirSync(outputDirectory, { recursive: true });
fs.copyFileSync(uri, path.join(outputDirectory, 'export.zip'));
await storage.database.run(sql`VACUUM INTO ${path.join(outputDirectory, 'diary.db')}`);
fs.rmSync(workingDirectory, { recursive: true });
console.log(`Created ${outputDirectory}`);
