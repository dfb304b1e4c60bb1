import { DAYS_PER_WEEK, getTrailingRange, listDatesInRange } from '@psolace/core/dates';
import { calculateSymptomScore, type DailyEntry, getFlareReason } from '@psolace/core/entries';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DayCircle } from '@/components/entry/DayCircle';
import { WeekRowCard } from '@/components/entry/WeekRowCard';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { describeDay } from '@/i18n/describe-entry';
import { formatDate, formatScore } from '@/i18n/format';

export function WeekStrip({ recentEntries }: { recentEntries: DailyEntry[] }): ReactNode {
  const { t } = useTranslation('today');
  const today = useToday();
  return (
    <WeekRowCard role="group" aria-label={t('week')} style={styles.card}>
      {listDatesInRange(getTrailingRange(today, DAYS_PER_WEEK)).map((date) => {
        const entry = recentEntries.find((recentEntry) => recentEntry.date === date);
        const score = entry ? calculateSymptomScore(entry) : null;
        const isFlare = Boolean(entry && getFlareReason(entry));
        return (
          <Touchable
            key={date}
            label={describeDay(date, score, isFlare)}
            onPress={() => router.push(`/entry/${date}`)}
            style={styles.day}
          >
            <AppText variant="caption" color="textSecondary">
              {formatDate(date, 'narrowWeekday')}
            </AppText>
            <DayCircle
              score={score}
              text={score === null ? undefined : formatScore(score)}
              isFlare={isFlare}
              isToday={date === today}
            />
          </Touchable>
        );
      })}
    </WeekRowCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingVertical: spacing.md },
  day: { flex: 1, alignItems: 'center', gap: 2 },
});
