import type { DlqiResult } from '@psolace/core/dlqi';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/use-translation';

import { DlqiHistoryRow } from './DlqiHistoryRow';
import { DlqiTrendCard } from './DlqiTrendCard';

const PAGE_SIZE = 12;

export function DlqiHistory({ history }: { history: DlqiResult[] }): ReactNode {
  const { t } = useTranslation('dlqi');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleHistory = history.slice(0, visibleCount);
  return (
    <Section title={t('history.title')}>
      <DlqiTrendCard history={visibleHistory} />
      <ListCard>
        {visibleHistory.map((result) => (
          <DlqiHistoryRow key={result.id} result={result} />
        ))}
        {history.length > visibleCount && (
          <Button
            compact
            variant="text"
            label={t('history.showEarlier')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </Section>
  );
}
