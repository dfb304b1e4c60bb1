import type { WeekNumber } from '@psolace/core/programs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radii } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

const SIZE = 32;

interface WeekMarkerProps {
  weekNumber: WeekNumber;
  isCurrent?: boolean;
}

export function WeekMarker({ weekNumber, isCurrent = false }: WeekMarkerProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isCurrent ? colors.primary : colors.primaryContainer;
  return (
    <View style={[styles.marker, { backgroundColor }]}>
      <AppText
        variant="secondary"
        weight="semiBold"
        color={isCurrent ? 'onPrimary' : 'primary'}
        maxFontSizeMultiplier={1.4}
      >
        {weekNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
