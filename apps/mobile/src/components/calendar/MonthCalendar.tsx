import { type CalendarDay, listCalendarDays } from '@psolace/core/calendar';
import { type DateRange, DAYS_PER_WEEK } from '@psolace/core/dates';
import { calculateSymptomScore, getFlareReason } from '@psolace/core/entries';
import type { SymptomEntry } from '@psolace/core/statistics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCircle } from '@/components/entry/DayCircle';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { useFirstWeekday } from '@/hooks/calendar/use-first-weekday';
import { useToday } from '@/hooks/use-today';
import { describeDay } from '@/i18n/describe-entry';
import { formatDate } from '@/i18n/format';

/** Rounded down, so that rounding errors never wrap the seventh cell. */
const CELL_WIDTH = `${Math.floor(1000 / DAYS_PER_WEEK) / 10}%` as const;
const MAX_FONT_SCALE = 1.3;

function DayCell({ day: { date, entry } }: { day: CalendarDay }): ReactNode {
  const today = useToday();
  const dayOfMonth = String(Number(date.slice(-2)));
  if (date > today && entry === null) {
    return (
      <View style={styles.cell}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {dayOfMonth}
        </AppText>
      </View>
    );
  }

  const score = entry && calculateSymptomScore(entry);
  const isFlare = entry !== null && getFlareReason(entry) !== null;
  return (
    <Touchable
      label={describeDay(date, score, isFlare)}
      onPress={() => router.push(`/entry/${date}`)}
      style={styles.cell}
    >
      <DayCircle score={score} text={dayOfMonth} isFlare={isFlare} isToday={date === today} />
    </Touchable>
  );
}

interface MonthCalendarProps {
  month: DateRange;
  entries: SymptomEntry[];
}

export function MonthCalendar({ month, entries }: MonthCalendarProps): ReactNode {
  const days = listCalendarDays(month, entries, useFirstWeekday());
  const fullWeek = days.filter((day) => day.rowIndex === 1);
  return (
    <View style={styles.grid}>
      {fullWeek.map(({ date }) => (
        <AppText
          key={`weekday-${date}`}
          aria-hidden
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.weekday}
        >
          {formatDate(date, 'narrowWeekday')}
        </AppText>
      ))}
      {Array.from({ length: days[0]?.columnIndex ?? 0 }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell} />
      ))}
      {days.map((day) => (
        <DayCell key={day.date} day={day} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  weekday: { width: CELL_WIDTH },
  cell: {
    width: CELL_WIDTH,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
