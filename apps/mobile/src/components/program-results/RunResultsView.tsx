import type { ReactNode } from 'react';

import { RunWeekList } from '@/components/programs/RunWeekList';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';
import type { RunReport } from '@/services/programs/run-report';

import { AdherenceCard } from './AdherenceCard';
import { JointResults } from './JointResults';
import { QualityOfLifeResults } from './QualityOfLifeResults';
import { SkinResults } from './SkinResults';
import { SymptomResults } from './SymptomResults';
import { TreatmentResults } from './TreatmentResults';

export function RunResultsView({ report }: { report: RunReport }): ReactNode {
  const { t } = useTranslation('programResults');
  const { run, results } = report;

  return (
    <>
      <AdherenceCard run={run} adherence={results.adherence} />
      <Section title={t('sections.periods')}>
        <SymptomResults report={report} />
      </Section>
      <Section title={t('sections.dlqi')}>
        <QualityOfLifeResults results={results} suggestion={report.dlqiSuggestion} />
      </Section>
      <Section title={t('sections.questions')}>
        {run.type === 'my_psoriasis' && <SkinResults results={results} />}
        {run.type === 'my_psa' && <JointResults results={results} />}
        {run.type === 'my_treatment' && <TreatmentResults report={report} />}
      </Section>
      <Section title={t('sections.guides')}>
        <RunWeekList run={run} />
      </Section>
    </>
  );
}
