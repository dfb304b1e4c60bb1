import type { LocalDate } from '@psolace/core/dates';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { formatDate } from '@/i18n/format';

/** In points at the default text size. */
const DATE_WIDTH = 56;

interface DatedAnswersProps {
  title: string;
  answers: readonly { date: LocalDate; text: string }[];
}

export function DatedAnswers({ title, answers }: DatedAnswersProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <ListCard>
      <AppText role="heading" weight="semiBold">
        {title}
      </AppText>
      {answers.map(({ date, text }) => (
        <Row key={date} accessible gap="md" align="flex-start">
          <AppText
            variant="secondary"
            color="textSecondary"
            style={{ minWidth: DATE_WIDTH * fontScale, flexShrink: 0 }}
          >
            {formatDate(date, 'dayMonth')}
          </AppText>
          <AppText variant="secondary">{text}</AppText>
        </Row>
      ))}
    </ListCard>
  );
}
