import { type DateRange, isDateInRange, type LocalDate } from '../dates';
import { countNotRelevantAnswers, type DlqiResponse } from '../dlqi';
import type { DiaryNote } from '../notes';
import type { Diagnosis, Profile } from '../profile';
import { JOINT_QUESTIONS } from '../programs';
import { LIFESTYLE_SERIES_NAMES, WELLBEING_SERIES_NAMES } from '../statistics';
import type { TriggerPattern } from '../triggers';
import { type AnswerSummary, summarizeAnswers } from './answer-summary';
import { groupPhotosByBodyPoint, type PhotoGroup } from './photo-groups';
import { type ProgramSummary, summarizePrograms } from './program-summary';
import type { SummaryOptions, SummarySection } from './summary-options';
import type { SummaryRecords } from './summary-records';
import { summarizeSymptoms, type SymptomSummary } from './symptom-summary';
import {
  listSideEffects,
  type SideEffect,
  summarizeTreatments,
  type TreatmentSummary,
} from './treatment-summary';

interface DlqiScore extends Pick<DlqiResponse, 'date' | 'total' | 'band'> {
  notRelevantCount: number;
}

/** Holds only what the user chose to show, so no view of it can expose anything else. */
export interface DoctorSummary {
  patient: { name: string; birthDate: LocalDate | null; diagnosis: Diagnosis };
  range: DateRange;
  loggedDayCount: number;
  topics: string[];
  symptoms: SymptomSummary | null;
  treatments: TreatmentSummary[];
  sideEffects: SideEffect[];
  programs: ProgramSummary[];
  jointAnswers: AnswerSummary<(typeof JOINT_QUESTIONS)[number]>[];
  wellbeing: AnswerSummary<(typeof WELLBEING_SERIES_NAMES)[number]>[];
  lifestyle: AnswerSummary<(typeof LIFESTYLE_SERIES_NAMES)[number]>[];
  triggerPatterns: TriggerPattern[];
  dlqiScores: DlqiScore[];
  /** The first and the latest response. */
  dlqiAnswers: DlqiResponse[];
  photoGroups: PhotoGroup[];
  /** The first of `noteCount` notes. */
  notes: DiaryNote[];
  noteCount: number;
}

function getPatternSection({ source, factor }: TriggerPattern): SummarySection {
  const isWellbeing = source === 'field' && WELLBEING_SERIES_NAMES.some((name) => name === factor);
  return isWellbeing ? 'mood' : 'lifestyle';
}

function toDlqiScore({ date, total, band, answers }: DlqiResponse): DlqiScore {
  return { date, total, band, notRelevantCount: countNotRelevantAnswers(answers) };
}

/** Returns one element for a list of one. */
export function selectFirstAndLast<Item>(items: readonly Item[]): Item[] {
  return items.filter((_, index) => index === 0 || index === items.length - 1);
}

export function buildDoctorSummary(
  records: SummaryRecords,
  options: SummaryOptions,
  profile: Profile,
  today: LocalDate,
): DoctorSummary {
  const { range, entries, answerTotals, dlqiResponses } = records;
  const sections = new Set(options.sections);
  return {
    patient: {
      name: options.fullName ?? profile.displayName,
      birthDate: options.birthDate,
      diagnosis: profile.diagnosis,
    },
    range,
    loggedDayCount: entries.length,
    topics: options.topics.filter((topic) => topic !== null),
    symptoms: summarizeSymptoms(records),
    treatments: summarizeTreatments(records, today),
    sideEffects: listSideEffects(records.findings),
    programs: summarizePrograms(records, today),
    jointAnswers: summarizeAnswers(answerTotals, JOINT_QUESTIONS),
    wellbeing: sections.has('mood') ? summarizeAnswers(answerTotals, WELLBEING_SERIES_NAMES) : [],
    lifestyle: sections.has('lifestyle')
      ? summarizeAnswers(answerTotals, LIFESTYLE_SERIES_NAMES)
      : [],
    triggerPatterns: records.triggerPatterns.filter((pattern) =>
      sections.has(getPatternSection(pattern)),
    ),
    dlqiScores: dlqiResponses.map(toDlqiScore),
    dlqiAnswers: sections.has('dlqiAnswers') ? selectFirstAndLast(dlqiResponses) : [],
    photoGroups: groupPhotosByBodyPoint(
      records.photos.filter(
        ({ photo }) => options.photoIds.includes(photo.id) && isDateInRange(photo.date, range),
      ),
    ),
    notes: sections.has('notes') ? records.notes : [],
    noteCount: sections.has('notes') ? records.noteCount : 0,
  };
}
