import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactNode, useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { type Theme, useStyles } from '@/hooks/use-theme';
import { useTranslation } from '@/hooks/use-translation';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.today', icon: 'sunny' },
  { routeName: 'overview', labelKey: 'tabs.overview', icon: 'stats-chart' },
  { routeName: 'photos', labelKey: 'tabs.photos', icon: 'body' },
  { routeName: 'community', labelKey: 'tabs.community', icon: 'people' },
] as const;

/** Four labels share the width. On iOS a long press shows one enlarged instead. */
const MAX_FONT_SCALE = 1.1;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      // VoiceOver announces tabs only inside 'tabbar', a role that Android lacks.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.filter((tab) => state.routeNames.includes(tab.routeName)).map(
        ({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={t(labelKey)}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText
                variant="caption"
                weight={isSelected ? 'semiBold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        },
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  });
}
