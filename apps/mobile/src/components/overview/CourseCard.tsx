import { type ChartEvent, SYMPTOM_AXIS } from '@psolace/core/charts';
import type { DateRange, LocalDate } from '@psolace/core/dates';
import type { SymptomCourse } from '@psolace/core/overview';
import { type ReactNode, useMemo } from 'react';

import { Chart } from '@/components/charts/Chart';
import { type ChartContent, createSeriesLine } from '@/components/charts/chart-content';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';

import { describePeriodMeans } from './describe-course';

/** What every symptom chart of the Overview shares. */
export interface Timeline {
  range: DateRange;
  flareDates: LocalDate[];
  events: ChartEvent[];
}

interface CourseCardProps {
  title: string;
  timeline: Timeline;
  course: SymptomCourse;
  secondCourse?: SymptomCourse;
  /** Shown under the chart. */
  children?: ReactNode;
}

export function CourseCard({
  title,
  timeline,
  course,
  secondCourse,
  children,
}: CourseCardProps): ReactNode {
  const periodMeans = describePeriodMeans(secondCourse ? [course, secondCourse] : [course]);
  const content = useMemo<ChartContent>(() => {
    const line = createSeriesLine(course.name, course.series);
    const secondLine = secondCourse && createSeriesLine(secondCourse.name, secondCourse.series);
    return { ...timeline, axis: SYMPTOM_AXIS, lines: secondLine ? [line, secondLine] : [line] };
  }, [timeline, course, secondCourse]);

  return (
    <Card>
      <Column gap="xs">
        <AppText role="heading" weight="semiBold">
          {title}
        </AppText>
        {!!periodMeans && (
          <AppText variant="secondary" color="textSecondary">
            {periodMeans}
          </AppText>
        )}
      </Column>
      <Chart content={content} opensEntries />
      {children}
    </Card>
  );
}
