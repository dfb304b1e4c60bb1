import { getScheduleRevision, getTreatmentStatus } from '@psolace/core/treatments';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ReminderPermissionNotice } from '@/components/reminders/ReminderPermissionNotice';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { useReminderPermission } from '@/hooks/reminders/use-reminder-permission';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { describeSchedule } from '@/i18n/describe-schedule';
import type { TreatmentReport } from '@/services/treatments/treatment-report';

import { TREATMENT_ICONS } from '../treatment-icons';
import { listTreatmentFacts } from './treatment-facts';

export function TreatmentFactsCard({ report }: { report: TreatmentReport }): ReactNode {
  const { t } = useTranslation('treatments');
  const today = useToday();
  const permission = useReminderPermission();
  const { treatment, nextDueDate } = report;
  const isReminderBlocked = treatment.reminderEnabled && permission.isGranted === false;
  const { schedule } = getScheduleRevision(treatment, treatment.stopDate ?? today);

  return (
    <Card>
      <ListRow
        icon={TREATMENT_ICONS[treatment.kind]}
        title={describeSchedule(schedule)}
        subtitle={t(`status.${getTreatmentStatus(treatment, today)}`)}
      />
      <Divider />
      {listTreatmentFacts(report, today, isReminderBlocked).map((fact) => (
        <Fact key={fact.label} {...fact} />
      ))}
      {isReminderBlocked && nextDueDate !== null && <ReminderPermissionNotice {...permission} />}
    </Card>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      <AppText color="textSecondary">{label}</AppText>
      <AppText weight="medium">{value}</AppText>
    </>
  );
  if (isLargeText) return <Column accessible>{content}</Column>;
  return (
    <Row accessible wrap justify="space-between" style={styles.fact}>
      {content}
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { rowGap: 0 },
});
