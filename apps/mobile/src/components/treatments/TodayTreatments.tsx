import { countDaysBetween } from '@psolace/core/dates';
import { getDoseItemKey } from '@psolace/core/treatments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { useTreatmentDays } from '@/hooks/treatments/use-treatment-days';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/format';
import type { TreatmentDay } from '@/services/treatments/treatment-days';

import { AsNeededRow } from './doses/AsNeededRow';
import { TodayDoseRow } from './doses/TodayDoseRow';

/** Names the soonest dose among the treatments that have no row of their own. */
function describeOtherTreatments(days: TreatmentDay[]): string {
  if (days.length === 0) return i18n.t('treatments:today.empty');
  const [next] = days
    .flatMap(({ treatment, items, nextDueDate }) =>
      nextDueDate && items.length === 0 ? { name: treatment.name, date: nextDueDate } : [],
    )
    .sort((first, second) => countDaysBetween(second.date, first.date));
  if (next) {
    return i18n.t('treatments:today.next', {
      ...next,
      date: formatDate(next.date, 'weekdayDayMonth'),
    });
  }
  const isAnyInUse = days.some((day) => day.isInUse);
  return i18n.t(isAnyInUse ? 'treatments:today.viewAll' : 'treatments:today.noneInUse');
}

function renderDayRows(day: TreatmentDay): ReactNode {
  const { id, stopDate } = day.treatment;
  if (day.isAsNeeded && stopDate === null) return <AsNeededRow key={id} day={day} />;
  return day.items.map((item) => (
    <TodayDoseRow key={`${id}:${getDoseItemKey(item)}`} day={day} item={item} />
  ));
}

export function TodayTreatments(): ReactNode {
  const { t } = useTranslation('treatments');
  const query = useTreatmentDays(useToday());
  return (
    <QueryView query={query} skeletonHeights={[70]}>
      {(days) => (
        <ListCard>
          {days.filter((day) => day.isInUse).flatMap(renderDayRows)}
          <ListRow
            icon="medkit-outline"
            title={t('title')}
            subtitle={describeOtherTreatments(days)}
            onPress={() => router.push('/treatments')}
          />
        </ListCard>
      )}
    </QueryView>
  );
}
