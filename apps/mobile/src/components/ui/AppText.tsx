import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALES,
  type TextVariant,
  textVariants,
} from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
