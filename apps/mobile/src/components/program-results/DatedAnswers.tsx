import type { LocalDate } from '@psolace/core/dates';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { formatDate } from '@/i18n/format';

interface DatedAnswersProps {
  title: string;
  answers: readonly { date: LocalDate; text: string }[];
}

export function DatedAnswers({ title, answers }: DatedAnswersProps): ReactNode {
  return (
    <ListCard>
      <AppText role="heading" weight="semiBold">
        {title}
      </AppText>
      {answers.map(({ date, text }) => (
        <Row key={date} accessible gap="md" align="flex-start">
          <AppText variant="secondary" color="textSecondary" style={styles.date}>
            {formatDate(date, 'dayMonth')}
          </AppText>
          <AppText variant="secondary">{text}</AppText>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 56, flexShrink: 0 },
});
