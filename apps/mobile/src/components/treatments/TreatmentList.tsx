import type { LocalDate } from '@psolace/core/dates';
import {
  getScheduleRevision,
  getTreatmentEndDate,
  getTreatmentStatus,
} from '@psolace/core/treatments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';
import { i18n } from '@/i18n';
import { describeSchedule } from '@/i18n/describe-schedule';
import { formatDate, formatDateRange } from '@/i18n/format';
import type { TreatmentDay } from '@/services/treatments/treatment-days';

import { TREATMENT_ICONS } from './treatment-icons';

function isPast({ treatment, date }: TreatmentDay): boolean {
  return ['finished', 'stopped'].includes(getTreatmentStatus(treatment, date));
}

function describeNextDose(nextDueDate: LocalDate, today: LocalDate): string {
  if (nextDueDate === today) return i18n.t('treatments:list.dueToday');
  return i18n.t('treatments:list.next', { date: formatDate(nextDueDate, 'weekdayDayMonth') });
}

function describeCurrentTreatment({ treatment, date, nextDueDate }: TreatmentDay): string {
  const scheduleText = describeSchedule(getScheduleRevision(treatment, date).schedule);
  return nextDueDate ? `${scheduleText}\n${describeNextDose(nextDueDate, date)}` : scheduleText;
}

function describePastTreatment({ treatment, date }: TreatmentDay): string {
  const period = {
    startDate: treatment.startDate,
    endDate: getTreatmentEndDate(treatment) ?? date,
  };
  const reason = i18n.t(`treatments:stopReasons.${treatment.stopReason ?? 'courseFinished'}`);
  return `${formatDateRange(period)}\n${reason}`;
}

/** `days` are every treatment as of today. */
export function TreatmentList({ days }: { days: TreatmentDay[] }): ReactNode {
  const { t } = useTranslation('treatments');
  return (
    <>
      <TreatmentGroup
        title={t('list.current')}
        days={days.filter((day) => !isPast(day))}
        describeTreatment={describeCurrentTreatment}
      />
      <TreatmentGroup
        title={t('list.past')}
        days={days.filter(isPast).reverse()}
        describeTreatment={describePastTreatment}
      />
    </>
  );
}

interface TreatmentGroupProps {
  title: string;
  days: TreatmentDay[];
  describeTreatment: (day: TreatmentDay) => string;
}

function TreatmentGroup({ title, days, describeTreatment }: TreatmentGroupProps): ReactNode {
  if (days.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {days.map((day) => (
          <ListRow
            key={day.treatment.id}
            icon={TREATMENT_ICONS[day.treatment.kind]}
            title={day.treatment.name}
            subtitle={describeTreatment(day)}
            onPress={() => router.push(`/treatments/${day.treatment.id}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
