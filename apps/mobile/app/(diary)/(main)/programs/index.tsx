import { PROGRAM_TYPES } from '@psolace/core/programs';
import type { ReactNode } from 'react';

import { ActiveRunCard } from '@/components/programs/ActiveRunCard';
import { PastRunRow } from '@/components/programs/PastRunRow';
import { ProgramCard } from '@/components/programs/ProgramCard';
import { ListCard } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useProgramList } from '@/hooks/programs/use-program-queries';
import { useTranslation } from '@/hooks/use-translation';

export default function ProgramsScreen(): ReactNode {
  const { t } = useTranslation('programs');
  const query = useProgramList();

  return (
    <Screen eyebrow={t('eyebrow')} title={t('title')}>
      <QueryView query={query} skeletonHeights={[420, 190, 190]}>
        {({ active, past }) => (
          <>
            {active && <ActiveRunCard {...active} />}
            <Section title={t(active ? 'sections.oneAtATime' : 'sections.choose')}>
              {PROGRAM_TYPES.map((type) => (
                <ProgramCard key={type} type={type} activeType={active?.run.type ?? null} />
              ))}
            </Section>
            {past.length > 0 && (
              <Section title={t('sections.past')}>
                <ListCard>
                  {past.map((pastRun) => (
                    <PastRunRow key={pastRun.run.id} {...pastRun} />
                  ))}
                </ListCard>
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
