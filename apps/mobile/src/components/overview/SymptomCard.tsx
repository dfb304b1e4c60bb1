import { type Symptom, SYMPTOMS } from '@psolace/core/entries';
import { buildSymptomCourse } from '@psolace/core/overview';
import type { SymptomEntry } from '@psolace/core/statistics';
import { type ReactNode, useMemo, useState } from 'react';

import { getSeriesLabel } from '@/components/charts/chart-content';
import { useProfile } from '@/hooks/use-profile';
import { useTranslation } from '@/hooks/use-translation';

import { CourseCard, type Timeline } from './CourseCard';
import { describeCourse } from './describe-course';
import { OptionChips } from './OptionChips';

interface SymptomCardProps {
  entries: SymptomEntry[];
  timeline: Timeline;
}

/** The course of one symptom, which the user chooses. */
export function SymptomCard({ entries, timeline }: SymptomCardProps): ReactNode {
  const { t } = useTranslation('overview');
  const { diagnosis } = useProfile();
  const [symptom, setSymptom] = useState<Symptom>(diagnosis === 'psa' ? 'jointPain' : 'redness');
  const course = useMemo(
    () => buildSymptomCourse(entries, symptom, timeline.range),
    [entries, symptom, timeline.range],
  );

  return (
    <CourseCard title={describeCourse(course)} timeline={timeline} course={course}>
      <OptionChips
        label={t('symptomPicker')}
        options={SYMPTOMS}
        getLabel={getSeriesLabel}
        value={symptom}
        onChange={setSymptom}
      />
    </CourseCard>
  );
}
