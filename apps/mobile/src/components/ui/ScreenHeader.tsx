import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/services/navigation';

import { AppText } from './AppText';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';

/** The header is pinned, so its text grows less than the content that scrolls under it. */
const MAX_FONT_SCALE = 1.3;

/** The longest text, in characters, that each variant holds in about two lines. */
const MAX_TITLE_LENGTHS = { title: 28, heading: 36 };

/** A title is never truncated, so a long one, such as a name, gets smaller type. */
function getTitleVariant(title: string, isTab: boolean): TextVariant {
  if (isTab && title.length <= MAX_TITLE_LENGTHS.title) return 'title';
  return isTab || title.length <= MAX_TITLE_LENGTHS.heading ? 'heading' : 'body';
}

export interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  /** The leading button. Tabs have none, and a larger title. */
  navigation?: 'back' | 'close' | 'none';
  /** Replaces the leading button's default action of leaving the screen. */
  onNavigate?: () => unknown;
  /** Usually an `IconButton`. */
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  eyebrow,
  navigation = 'back',
  onNavigate = navigateBack,
  headerAction,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.header}>
      {navigation !== 'none' && (
        <IconButton
          icon={navigation === 'back' ? 'chevron-back' : 'close'}
          label={t(navigation)}
          onPress={onNavigate}
        />
      )}
      <Column fill>
        {!!eyebrow && (
          <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {eyebrow}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={getTitleVariant(title, navigation === 'none')}
          weight={navigation === 'none' ? 'bold' : 'semiBold'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
      </Column>
      {headerAction}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
