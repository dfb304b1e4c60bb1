import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextBox } from '@/components/ui/TextBox';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';

/** Keeps the search within SQLite's limits on pattern length and expression depth. */
const MAX_LENGTH = 200;

interface NoteSearchBoxProps {
  value: string;
  onChange: (value: string) => void;
}

export function NoteSearchBox({ value, onChange }: NoteSearchBoxProps): ReactNode {
  const { t } = useTranslation('notes');
  return (
    <View style={styles.container}>
      <TextBox
        role="searchbox"
        label={t('search.label')}
        placeholder={t('search.label')}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LENGTH}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" size={20} color="textSecondary" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('search.clear')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  input: { paddingHorizontal: MIN_TOUCH_SIZE },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xs },
});
