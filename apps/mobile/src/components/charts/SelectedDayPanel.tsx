import type { LocalDate } from '@psolace/core/dates';
import { findAdjacentDates, findValue, sliceSeries } from '@psolace/core/statistics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { radii, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { type Theme, useStyles } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';

import { type ChartContent, formatChartValue, listPlottedSeries } from './chart-content';
import { LegendItem } from './LegendItem';

interface SelectedDayPanelProps {
  content: ChartContent;
  date: LocalDate;
  onChangeDate: (date: LocalDate | null) => void;
  opensEntries: boolean;
}

export function SelectedDayPanel({
  content,
  date,
  onChangeDate,
  opensEntries,
}: SelectedDayPanelProps): ReactNode {
  const { t } = useTranslation('charts');
  const styles = useStyles(createStyles);
  const { range, lines, flareDates = [], events = [] } = content;
  const { previousDate, nextDate } = findAdjacentDates(sliceSeries(lines[0].series, range), date);
  const dateText = formatDate(date, 'dayMonthYear');
  useAnnouncement(dateText);

  return (
    <Column role="group" aria-label={t('selection.title')} style={styles.panel}>
      <Row justify="space-between">
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('selection.previous')}
          disabled={previousDate === null}
          onPress={() => onChangeDate(previousDate)}
        />
        <AppText weight="semiBold" align="center">
          {dateText}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('selection.next')}
          disabled={nextDate === null}
          onPress={() => onChangeDate(nextDate)}
        />
      </Row>
      <Column gap="xs" style={styles.values}>
        {listPlottedSeries(content).map(({ series, mark, label, axis, isScore }) => {
          const value = findValue(series, date);
          return (
            <Row key={label} accessible justify="space-between">
              <LegendItem mark={mark} label={label} textVariant="secondary" />
              <AppText variant="secondary" weight="semiBold" style={styles.value}>
                {value === null
                  ? t('selection.notRecorded')
                  : formatChartValue(value, axis, isScore)}
              </AppText>
            </Row>
          );
        })}
        {flareDates.includes(date) && (
          <LegendItem mark="flare" label={t('flareDay')} textVariant="secondary" />
        )}
        {events
          .filter((event) => event.date === date)
          .map((event, index) => (
            <LegendItem key={index} mark="event" label={event.label} textVariant="secondary" />
          ))}
      </Column>
      <Row wrap style={styles.actions}>
        <Button
          compact
          fill
          variant="secondary"
          label={t('selection.close')}
          onPress={() => onChangeDate(null)}
        />
        {opensEntries && (
          <Button
            compact
            fill
            variant="tonal"
            label={t('selection.openEntry')}
            onPress={() => router.push(`/entry/${date}`)}
          />
        )}
      </Row>
    </Column>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    panel: {
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    values: { paddingHorizontal: spacing.md },
    value: { flexShrink: 0, maxWidth: '50%' },
    actions: { padding: spacing.md },
  });
}
