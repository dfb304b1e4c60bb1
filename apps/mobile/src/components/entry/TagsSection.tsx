import { PRESET_TRIGGER_TAGS } from '@psolace/core/entries';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { toggleItem } from '@/components/ui/toggle-item';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useTranslation } from '@/hooks/use-translation';
import { describeTriggerTag } from '@/i18n/describe-entry';

import { NewTagSheet } from './NewTagSheet';

export function TagsSection({ usedTags }: { usedTags: string[] }): ReactNode {
  const { t } = useTranslation('entry');
  const { control } = useEntryFormContext();
  const { field, fieldState } = useController({ control, name: 'triggerTags' });
  const [isAdding, setIsAdding] = useState(false);
  const offeredTags = [...new Set([...PRESET_TRIGGER_TAGS, ...usedTags, ...field.value])];

  const addTag = (tag: string): void => {
    field.onChange([...new Set([...field.value, tag])]);
    setIsAdding(false);
  };

  return (
    <Section title={t('sections.tags')}>
      <Card>
        <Row wrap>
          {offeredTags.map((tag) => (
            <Chip
              key={tag}
              label={describeTriggerTag(tag)}
              checked={field.value.includes(tag)}
              onPress={() => field.onChange(toggleItem(field.value, tag))}
            />
          ))}
          <Button
            compact
            variant="tonal"
            icon="add"
            label={t('tags.addOwn')}
            accessibilityLabel={t('tags.addTitle')}
            onPress={() => setIsAdding(true)}
          />
        </Row>
        <FieldError message={fieldState.error?.message} />
        <AppText variant="caption" color="textSecondary">
          {t('tags.intro')}
        </AppText>
      </Card>
      {isAdding && <NewTagSheet onAdd={addTag} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
