import { countDaysInRange } from '@psolace/core/dates';
import type { DoctorSummary } from '@psolace/core/summary';

import { i18n } from '@/i18n';
import { formatDate, formatDateRange } from '@/i18n/format';

import { describeAnswers, describeTriggers } from './describe-answers';
import { describeDlqiAnswers, describeDlqiHistory } from './describe-dlqi';
import { describeFigures } from './describe-figures';
import { describeFindings, describeFurtherFindings } from './describe-findings';
import { describePhotoGroup } from './describe-photo-group';
import { describeCourse, describeFlareEpisodes, describeSymptomTable } from './describe-symptoms';
import {
  describeFirstPageTreatments,
  describeFurtherTreatments,
  describeSideEffects,
} from './describe-treatments';
import type { SummaryBlock, SummaryDocument } from './summary-document';

function listFacts({ patient, range, loggedDayCount }: DoctorSummary): string[] {
  const facts = [
    patient.birthDate &&
      i18n.t('summaryDocument:birthDate', { date: formatDate(patient.birthDate, 'dayMonthYear') }),
    i18n.t(`diagnosesInFull.${patient.diagnosis}`),
    formatDateRange(range),
    i18n.t('programs:adherence.days', { loggedDayCount, count: countDaysInRange(range) }),
  ];
  return facts.filter((fact) => fact !== null);
}

function listFirstPageBlocks(summary: DoctorSummary): SummaryBlock[] {
  const { symptoms, range } = summary;
  const symptomBlocks: SummaryBlock[] = symptoms
    ? [describeCourse(symptoms, summary), describeSymptomTable(symptoms, range)]
    : [
        {
          type: 'text',
          title: i18n.t('summaryDocument:course'),
          paragraphs: [i18n.t('summaryDocument:noEntries')],
        },
      ];
  return [...symptomBlocks, ...describeFirstPageTreatments(summary), describeFindings(summary)];
}

function listDetailBlocks(summary: DoctorSummary): SummaryBlock[] {
  const { range, notes, noteCount } = summary;
  const photoBlocks = summary.photoGroups.map((group): SummaryBlock => ({
    type: 'photos',
    title: i18n.t('summaryDocument:photos.title', { spot: describePhotoGroup(group) }),
    ...group,
  }));
  return [
    describeFlareEpisodes(summary.symptoms?.flareEpisodes ?? []),
    describeFurtherTreatments(summary),
    describeSideEffects(summary.sideEffects),
    describeDlqiHistory(summary),
    ...describeDlqiAnswers(summary),
    ...describeFurtherFindings(summary),
    describeAnswers(i18n.t('summaryDocument:answers.programTitle'), summary.jointAnswers),
    describeAnswers(i18n.t('summaryDocument:answers.wellbeingTitle'), summary.wellbeing),
    describeAnswers(i18n.t('summaryDocument:answers.lifestyleTitle'), summary.lifestyle),
    describeTriggers(summary.triggerPatterns),
    ...photoBlocks,
    { type: 'notes', title: i18n.t('summaryDocument:notes'), range, notes, noteCount },
  ];
}

function hasContent(block: SummaryBlock): boolean {
  switch (block.type) {
    case 'table':
      return block.rows.length > 0;
    case 'text':
      return block.paragraphs.length > 0;
    case 'notes':
      return block.noteCount > 0;
    default:
      return true;
  }
}

export function describeSummary(summary: DoctorSummary): SummaryDocument {
  const attribution = i18n.t('dlqiQuestions:attribution');
  return {
    title: i18n.t('summaryDocument:title'),
    patientName: summary.patient.name,
    facts: listFacts(summary),
    topics: summary.topics,
    figures: describeFigures(summary),
    figureFootnote:
      summary.dlqiScores.length > 0
        ? i18n.t('summaryDocument:figures.dlqiNote', { attribution })
        : null,
    firstPageBlocks: listFirstPageBlocks(summary).filter(hasContent),
    definitions: i18n.t('summaryDocument:definitions'),
    detailBlocks: listDetailBlocks(summary).filter(hasContent),
  };
}
