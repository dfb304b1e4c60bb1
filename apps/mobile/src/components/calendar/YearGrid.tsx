import { listCalendarDays, listMonthsOfYear } from '@psolace/core/calendar';
import { buildMonthGeometry } from '@psolace/core/charts';
import { type DateRange, isDateInRange, type LocalDate } from '@psolace/core/dates';
import { listFlareDates, type SymptomEntry } from '@psolace/core/statistics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useFirstWeekday } from '@/hooks/calendar/use-first-weekday';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';

interface CalendarRangeProps {
  range: DateRange;
  entries: SymptomEntry[];
  onSelectMonth: (startDate: LocalDate) => void;
}

function MonthTile({ range, entries, onSelectMonth }: CalendarRangeProps): ReactNode {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const today = useToday();
  const days = listCalendarDays(range, entries, useFirstWeekday());
  const { width, height, severityPaths, flarePath, unloggedPath, futurePath } = buildMonthGeometry(
    days,
    today,
  );
  const label = t('monthLabel', {
    month: formatDate(range.startDate, 'longMonthYear'),
    loggedDays: t('loggedDays', { count: entries.length }),
    flareDays: t('flareDays', { count: listFlareDates(entries).length }),
  });

  return (
    <Touchable
      label={label}
      disabled={range.startDate > today}
      onPress={() => onSelectMonth(range.startDate)}
      style={styles.tile}
    >
      <AppText variant="label" color={isDateInRange(today, range) ? 'primary' : 'textSecondary'}>
        {formatDate(range.startDate, 'month')}
      </AppText>
      <View aria-hidden style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {severityPaths.map((path, level) => (
            <Path key={level} d={path} fill={colors.severity[level]} />
          ))}
          <Path d={flarePath} fill="none" stroke={colors.flare} strokeLinejoin="round" />
          <Path
            d={unloggedPath}
            fill="none"
            stroke={colors.inputBorder}
            strokeWidth={0.75}
            strokeDasharray={[1.5, 2]}
          />
          <Path d={futurePath} fill={colors.inputBorder} />
        </Svg>
      </View>
    </Touchable>
  );
}

/** Its days are too small to tap, so each month opens the month calendar. */
export function YearGrid({ range, entries, onSelectMonth }: CalendarRangeProps): ReactNode {
  return (
    <View style={styles.grid}>
      {listMonthsOfYear(range.startDate).map((month) => (
        <MonthTile
          key={month.startDate}
          range={month}
          entries={entries.filter((entry) => isDateInRange(entry.date, month))}
          onSelectMonth={onSelectMonth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    width: '33.3%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
