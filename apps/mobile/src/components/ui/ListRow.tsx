import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: 'primary' | 'error';
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  /** Holds a control only in a row without `onPress`: screen readers cannot reach nested ones. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const row = (
    <Row gap="md" style={styles.row}>
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      {leading}
      <Column fill>
        <AppText weight="semiBold" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={20} color="textSecondary" />}
    </Row>
  );
  if (!onPress) return row;
  return (
    <Touchable label={subtitle ? `${title}, ${subtitle}` : title} onPress={() => onPress()}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
});
