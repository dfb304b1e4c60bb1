import { DLQI_BAND_RANGES, DLQI_BANDS } from '@psolace/core/dlqi';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';

import { BAND_SEVERITY_LEVELS } from './band-severity-levels';

export function DlqiBandLegend(): ReactNode {
  const { t } = useTranslation('dlqi');
  const { colors } = useTheme();
  return (
    <Row wrap style={styles.legend}>
      {DLQI_BANDS.map((band) => (
        <Row key={band} gap="xs">
          <View
            style={[
              styles.swatch,
              { backgroundColor: colors.severity[BAND_SEVERITY_LEVELS[band]] },
            ]}
          />
          <AppText variant="caption" color="textSecondary">
            {t('trend.band', { ...DLQI_BAND_RANGES[band], band: t(`shortBands.${band}`) })}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
});
