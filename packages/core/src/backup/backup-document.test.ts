import { describe, expect, it } from 'vitest';

import { buildDiaryTables, buildPopulatedDiaryTables } from '../../test/backup';
import { buildDailyEntry } from '../../test/entries';
import { buildBodyPoint, buildPhoto } from '../../test/photos';
import { buildProgramRun } from '../../test/programs';
import { buildDose, buildTreatment } from '../../test/treatments';
import {
  BACKUP_FORMAT_VERSION,
  parseBackupDocument,
  serializeBackupDocument,
} from './backup-document';
import type { DiaryTables } from './diary-tables';

const exportedAt = '2027-01-09T12:00:00.000Z';
const point = buildBodyPoint();

describe('parseBackupDocument', () => {
  it('returns the serialized document', () => {
    const document = { exportedAt, tables: buildPopulatedDiaryTables() };

    expect(parseBackupDocument(serializeBackupDocument(document))).toEqual(document);
  });

  it.each([
    ['{"format":', 'invalidDocument'],
    ['{"entries":[]}', 'notBackup'],
    ['null', 'notBackup'],
    [`{"format":"psolace-diary","version":${BACKUP_FORMAT_VERSION + 1}}`, 'newerVersion'],
  ])('rejects %s as %s', (json, code) => {
    expect(() => parseBackupDocument(json)).toThrow(expect.objectContaining({ code }));
  });

  it.each<[string, Partial<DiaryTables>]>([
    ['tables.profiles is invalid', { profiles: [] }],
    [
      'tables.dailyEntries.0.redness is invalid',
      { dailyEntries: [buildDailyEntry({ redness: 11 })] },
    ],
    [
      'tables.photos.0.fileUri is invalid',
      { bodyPoints: [point], photos: [buildPhoto({ bodyPointId: point.id, fileUri: '../a.jpg' })] },
    ],
    ['dailyEntries has duplicate rows', { dailyEntries: [buildDailyEntry(), buildDailyEntry()] }],
    ['bodyPoints has duplicate rows', { bodyPoints: [point, point] }],
    ['bodyPointId references a missing row', { photos: [buildPhoto()] }],
    ['treatmentId references a missing row', { doses: [buildDose(buildTreatment())] }],
    [
      'programRuns has more than one active run',
      { programRuns: [buildProgramRun(), buildProgramRun()] },
    ],
  ])('reports that %s', (message, overrides) => {
    const json = serializeBackupDocument({ exportedAt, tables: buildDiaryTables(overrides) });

    expect(() => parseBackupDocument(json)).toThrow(message);
  });
});
