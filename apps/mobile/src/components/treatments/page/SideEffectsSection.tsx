import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';
import type { TreatmentHistory } from '@/services/treatments/treatment-report';

import { SideEffectRow } from './SideEffectRow';

interface SideEffectsSectionProps {
  treatmentId: string;
  history: TreatmentHistory;
}

export function SideEffectsSection({ treatmentId, history }: SideEffectsSectionProps): ReactNode {
  const { t } = useTranslation('treatments');
  const { sideEffectDayCount, recentSideEffectNotes } = history;
  return (
    <Section title={t('sideEffects.title')}>
      <ListCard>
        <ListRow
          icon="chatbox-ellipses-outline"
          title={t('sideEffects.dayCount', { count: sideEffectDayCount })}
          subtitle={t(sideEffectDayCount === 0 ? 'sideEffects.noneHint' : 'sideEffects.source')}
        />
        {recentSideEffectNotes.map((note) => (
          <SideEffectRow key={note.date} note={note} />
        ))}
        {sideEffectDayCount > recentSideEffectNotes.length && (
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
