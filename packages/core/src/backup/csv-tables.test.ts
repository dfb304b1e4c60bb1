import { describe, expect, it } from 'vitest';

import { buildPopulatedDiaryTables } from '../../test/backup';
import { buildCsvTables } from './csv-tables';
import type { CsvValue } from './format-csv';

function toRecords([header = [], ...rows]: CsvValue[][]): Record<string, CsvValue>[] {
  return rows.map((row) =>
    Object.fromEntries(header.map((name, index) => [String(name), row[index]])),
  );
}

describe('buildCsvTables', () => {
  const tables = buildPopulatedDiaryTables();

  it('lists an entry with its derived values', () => {
    expect(toRecords(buildCsvTables(tables)['entries.csv'])[0]).toMatchObject({
      date: '2027-01-04',
      symptomScore: 0.8,
      flareDay: false,
      program: 'my_treatment',
      treatmentTaken: true,
      redness: 4,
      mood: null,
      note: 'Blåbær, café and 🌞',
    });
  });

  it('orders rows by date', () => {
    const dailyEntries = [...tables.dailyEntries].reverse();

    const records = toRecords(buildCsvTables({ ...tables, dailyEntries })['entries.csv']);

    expect(records.map(({ date }) => date)).toEqual(['2027-01-04', '2027-01-05', '2027-01-06']);
  });

  it("lists a dose with its treatment's name", () => {
    expect(toRecords(buildCsvTables(tables)['doses.csv'])).toMatchObject([
      { date: '2027-01-04', treatment: 'Evening cream', status: 'taken' },
    ]);
  });

  it('lists a DLQI response with one column per item', () => {
    expect(toRecords(buildCsvTables(tables)['dlqi.csv'])).toMatchObject([
      { total: 10, band: 'moderate', item1: 1, item10: 1 },
    ]);
  });
});
