import { type ReactElement, type ReactNode, useState } from 'react';

import type { Tip } from '@/api/types';
import { ServerList } from '@/components/server/ServerList';
import { useTips } from '@/hooks/community/use-tips';

import { TipCard } from './TipCard';
import { TipMenu } from './TipMenu';

interface TipListProps {
  /** Limits the list to one member's tips. */
  authorId?: string;
  header: ReactNode;
  emptyState: ReactElement;
}

export function TipList({ authorId, ...listProps }: TipListProps): ReactNode {
  const query = useTips(authorId);
  const [menuTip, setMenuTip] = useState<Tip | null>(null);
  return (
    <>
      <ServerList
        {...listProps}
        query={query}
        getKey={(tip) => tip.id}
        renderItem={(tip) => (
          <TipCard
            tip={tip}
            now={new Date(query.dataUpdatedAt)}
            linksToAuthor={authorId === undefined}
            onOpenMenu={() => setMenuTip(tip)}
          />
        )}
      />
      {menuTip && <TipMenu tip={menuTip} onClose={() => setMenuTip(null)} />}
    </>
  );
}
