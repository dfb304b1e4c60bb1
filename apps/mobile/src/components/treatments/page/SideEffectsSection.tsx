import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { SideEffectNote } from '@/db/repositories/side-effects';

import { SideEffectRow } from './SideEffectRow';

const RECENT_NOTE_COUNT = 3;

interface SideEffectsSectionProps {
  treatmentId: string;
  notes: SideEffectNote[];
}

export function SideEffectsSection({ treatmentId, notes }: SideEffectsSectionProps): ReactNode {
  const { t } = useTranslation('treatments');
  return (
    <Section title={t('sideEffects.title')}>
      <ListCard>
        <ListRow
          icon="chatbox-ellipses-outline"
          title={t('sideEffects.dayCount', { count: notes.length })}
          subtitle={t(notes.length === 0 ? 'sideEffects.noneHint' : 'sideEffects.source')}
        />
        {notes.slice(0, RECENT_NOTE_COUNT).map((note) => (
          <SideEffectRow key={note.date} note={note} />
        ))}
        {notes.length > RECENT_NOTE_COUNT && (
          <Button
            compact
            variant="text"
            label={t('sideEffects.showAll')}
            onPress={() => router.push(`/treatments/${treatmentId}/side-effects`)}
          />
        )}
      </ListCard>
    </Section>
  );
}
