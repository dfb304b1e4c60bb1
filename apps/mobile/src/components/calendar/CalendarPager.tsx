import type { CalendarUnit } from '@psolace/core/calendar';
import { addDays, type DateRange, type LocalDate } from '@psolace/core/dates';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';

/** Keeps every month on one line, so that the arrows stay under the finger while paging. */
const MAX_FONT_SCALE = 1.5;

interface CalendarPagerProps {
  unit: CalendarUnit;
  range: DateRange;
  /** Receives a date in the previous or the next month or year. */
  onChangeDate: (date: LocalDate) => void;
}

export function CalendarPager({
  unit,
  range: { startDate, endDate },
  onChangeDate,
}: CalendarPagerProps): ReactNode {
  const { t } = useTranslation('calendar');
  const today = useToday();
  return (
    <Row justify="space-between">
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t(`previous.${unit}`)}
        onPress={() => onChangeDate(addDays(startDate, -1))}
      />
      <AppText
        role="heading"
        weight="semiBold"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {unit === 'month' ? formatDate(startDate, 'longMonthYear') : startDate.slice(0, 4)}
      </AppText>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t(`next.${unit}`)}
        disabled={endDate >= today}
        onPress={() => onChangeDate(addDays(endDate, 1))}
      />
    </Row>
  );
}
