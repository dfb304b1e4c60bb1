import type { CalendarUnit } from '@psolace/core/calendar';
import type { LocalDate } from '@psolace/core/dates';
import { extractSeries, listFlareDates } from '@psolace/core/statistics';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CalendarLegend } from '@/components/calendar/CalendarLegend';
import { CalendarPager } from '@/components/calendar/CalendarPager';
import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { YearGrid } from '@/components/calendar/YearGrid';
import { WeekRowCard } from '@/components/entry/WeekRowCard';
import { EntryStatTiles } from '@/components/overview/EntryStatTiles';
import { AppText } from '@/components/ui/AppText';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/layout';
import { useCalendarPage } from '@/hooks/calendar/use-calendar-page';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';

const CALENDAR_UNITS: CalendarUnit[] = ['month', 'year'];

export default function CalendarScreen(): ReactNode {
  const { t } = useTranslation('calendar');
  const [date, setDate] = useState(useToday());
  const [selectedUnit, setSelectedUnit] = useState<CalendarUnit>('month');
  const query = useCalendarPage(date, selectedUnit);

  function showMonth(startDate: LocalDate): void {
    setDate(startDate);
    setSelectedUnit('month');
  }

  return (
    <Screen eyebrow={t('eyebrow')} title={t('title')}>
      <SegmentedControl
        label={t('unitPicker')}
        options={CALENDAR_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={selectedUnit}
        onChange={setSelectedUnit}
      />
      <QueryView query={query} skeletonHeights={[380, 110, 76]}>
        {({ unit, range, entries }) => (
          <>
            <WeekRowCard style={styles.card}>
              <CalendarPager unit={unit} range={range} onChangeDate={setDate} />
              {unit === 'month' ? (
                <MonthCalendar month={range} entries={entries} />
              ) : (
                <YearGrid range={range} entries={entries} onSelectMonth={showMonth} />
              )}
              <AppText variant="caption" color="textSecondary" align="center">
                {t(`hints.${unit}`)}
              </AppText>
            </WeekRowCard>
            <CalendarLegend />
            <EntryStatTiles
              scores={extractSeries(entries, 'symptomScore')}
              flareDayCount={listFlareDates(entries).length}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
});
