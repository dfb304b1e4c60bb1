import * as v from 'valibot';

import { DLQI_ITEMS } from '../dlqi';
import { BODY_REGIONS, calculateSymptomScore, entryValuesSchema, getFlareReason } from '../entries';
import { type Dose, getTreatmentTaken } from '../treatments';
import type { DiaryTables } from './diary-tables';
import type { CsvValue } from './format-csv';

const ENTRY_FIELDS = v.keyof(v.omit(entryValuesSchema, ['handprints'])).options;

function sortByDate<Row extends { date: string }>(rows: Row[]): Row[] {
  return [...rows].sort(
    (first, second) => Number(first.date > second.date) - Number(first.date < second.date),
  );
}

function buildEntryRows({ dailyEntries, doses, programRuns }: DiaryTables): CsvValue[][] {
  const programTypesById = new Map(programRuns.map((run) => [run.id, run.type]));
  const dosesByDate = new Map<string, Dose[]>();
  for (const dose of doses)
    dosesByDate.set(dose.date, [...(dosesByDate.get(dose.date) ?? []), dose]);

  const header = [
    'date',
    'symptomScore',
    'flareDay',
    'program',
    'treatmentTaken',
    'bodySurfaceAreaPercent',
    ...BODY_REGIONS.map((region) => `${region}Handprints`),
    ...ENTRY_FIELDS,
  ];
  const rows = sortByDate(dailyEntries).map((entry) => [
    entry.date,
    calculateSymptomScore(entry),
    getFlareReason(entry) !== null,
    entry.programRunId && programTypesById.get(entry.programRunId),
    getTreatmentTaken(dosesByDate.get(entry.date) ?? []),
    entry.bodySurfaceAreaPercent,
    ...BODY_REGIONS.map((region) => entry.handprints?.[region]),
    ...ENTRY_FIELDS.map((field) => entry[field]),
  ]);
  return [header, ...rows];
}

function buildDoseRows({ doses, treatments }: DiaryTables): CsvValue[][] {
  const namesById = new Map(treatments.map((treatment) => [treatment.id, treatment.name]));
  const header = ['date', 'time', 'treatment', 'status', 'dueDate', 'injectionSite'];
  const rows = sortByDate(doses).map((dose) => [
    dose.date,
    dose.time,
    namesById.get(dose.treatmentId),
    dose.status,
    dose.dueDate,
    dose.injectionSite,
  ]);
  return [header, ...rows];
}

function buildDlqiRows({ dlqiResponses }: DiaryTables): CsvValue[][] {
  const header = ['date', 'total', 'band', ...DLQI_ITEMS.map((_, index) => `item${index + 1}`)];
  const rows = sortByDate(dlqiResponses).map(({ date, total, band, answers }) => [
    date,
    total,
    band,
    ...answers,
  ]);
  return [header, ...rows];
}

/** Returns the header and rows of each CSV file, by its path in the archive. */
export function buildCsvTables(
  tables: DiaryTables,
): Record<'entries.csv' | 'doses.csv' | 'dlqi.csv', CsvValue[][]> {
  return {
    'entries.csv': buildEntryRows(tables),
    'doses.csv': buildDoseRows(tables),
    'dlqi.csv': buildDlqiRows(tables),
  };
}
