import { FLARE_SCORE_THRESHOLD } from '@psolace/core/entries';
import { buildSymptomCourse } from '@psolace/core/overview';
import { listFlareDates } from '@psolace/core/statistics';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { OverviewData } from '@/hooks/overview/use-chart-queries';
import { useTranslation } from '@/hooks/use-translation';
import { describeTreatmentEvents } from '@/i18n/describe-treatment-events';

import { AnswerCard } from './AnswerCard';
import { ComparisonCard } from './ComparisonCard';
import { CourseCard } from './CourseCard';
import { describeCourse, describeSkinAndJoints } from './describe-course';
import { EntryStatTiles } from './EntryStatTiles';
import { SymptomCard } from './SymptomCard';
import { TriggerCard } from './TriggerCard';

/** Memoized: each render derives its series from up to ten years of entries. */
export const OverviewCharts = memo(function OverviewCharts({
  data: { range, entries, treatments, defaultComparison },
}: {
  data: OverviewData;
}): ReactNode {
  const { t } = useTranslation('overview');
  const score = buildSymptomCourse(entries, 'symptomScore', range);
  const skin = buildSymptomCourse(entries, 'skinScore', range);
  const joints = buildSymptomCourse(entries, 'jointPain', range);
  const flareDates = listFlareDates(entries);
  const timeline = {
    range,
    flareDates,
    events: describeTreatmentEvents(treatments, range),
  };

  return (
    <>
      <EntryStatTiles scores={score.series} flareDayCount={flareDates.length} />
      <CourseCard title={describeCourse(score)} timeline={timeline} course={score}>
        <AppText variant="caption" color="textSecondary">
          {t('scoreExplanation', { threshold: FLARE_SCORE_THRESHOLD })}
        </AppText>
      </CourseCard>
      <CourseCard
        title={describeSkinAndJoints(skin, joints)}
        timeline={timeline}
        course={skin}
        secondCourse={joints}
      />
      <Section title={t('sections.links')}>
        <ComparisonCard
          entries={entries}
          timeline={timeline}
          defaultSelection={defaultComparison}
        />
        <TriggerCard />
      </Section>
      <Section title={t('sections.details')}>
        <SymptomCard entries={entries} timeline={timeline} />
        <AnswerCard timeline={timeline} />
      </Section>
      <Card>
        <ListRow
          icon="document-text-outline"
          title={t('doctorSummary.title')}
          subtitle={t('doctorSummary.subtitle')}
          onPress={() => router.push('/summary')}
        />
      </Card>
    </>
  );
});
