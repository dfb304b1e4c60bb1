import type { DlqiResult } from '@psolace/core/dlqi';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { SEVERITY_TEXT_COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';
import { formatDate } from '@/i18n/format';

import { BAND_SEVERITY_LEVELS } from './band-severity-levels';

export function DlqiHistoryRow({ result }: { result: DlqiResult }): ReactNode {
  const { t } = useTranslation('dlqi');
  const { colors } = useTheme();
  const date = formatDate(result.date, 'dayMonthYear');
  const band = t(`bands.${result.band}`);
  const level = BAND_SEVERITY_LEVELS[result.band];
  return (
    <Touchable
      label={t('history.row', { date, total: result.total, band })}
      onPress={() => router.navigate(`/dlqi/${result.id}`)}
    >
      <ListRow
        title={date}
        subtitle={band}
        leading={
          <View style={[styles.total, { backgroundColor: colors.severity[level] }]}>
            <AppText
              weight="semiBold"
              color={SEVERITY_TEXT_COLORS[level]}
              maxFontSizeMultiplier={1.5}
            >
              {result.total}
            </AppText>
          </View>
        }
        trailing={<Icon name="chevron-forward" size={20} color="textSecondary" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  total: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
