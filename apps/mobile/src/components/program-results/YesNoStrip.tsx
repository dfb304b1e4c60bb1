import { type DateRange, listDatesInRange } from '@psolace/core/dates';
import { countYesDays, type Series } from '@psolace/core/statistics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { radii } from '@/constants/layout';
import { type Theme, useStyles } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';

const STRIP_HEIGHT = 20;

interface YesNoStripProps {
  label: string;
  range: DateRange;
  /** 1 is yes and 0 is no. */
  series: Series;
}

/** One mark for each day of `range`: tall for yes, short for no, and none when unanswered. */
export function YesNoStrip({ label, range, series }: YesNoStripProps): ReactNode {
  const { t } = useTranslation('programResults');
  const styles = useStyles(createStyles);
  const marksByDate = new Map(
    series.map(({ date, value }) => [date, value === 1 ? styles.yesMark : styles.noMark]),
  );

  return (
    <Column accessible gap="sm">
      <ListRow
        title={label}
        subtitle={t('joints.yesDays', { yesCount: countYesDays(series), count: series.length })}
      />
      <View style={styles.strip}>
        {listDatesInRange(range).map((date) => (
          <View key={date} style={[styles.mark, marksByDate.get(date)]} />
        ))}
      </View>
      <Row justify="space-between">
        <AppText variant="caption" color="textSecondary">
          {formatDate(range.startDate, 'dayMonth')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDate(range.endDate, 'dayMonth')}
        </AppText>
      </Row>
    </Column>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    strip: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: STRIP_HEIGHT },
    mark: { flex: 1, borderRadius: radii.pill },
    yesMark: { height: STRIP_HEIGHT, backgroundColor: colors.jointSeries },
    noMark: { height: 4, backgroundColor: colors.inputBorder },
  });
}
