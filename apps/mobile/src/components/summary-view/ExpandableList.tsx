import { Fragment, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { useTranslation } from '@/hooks/use-translation';
import type { ItemList } from '@/i18n/summary/summary-document';

/** A list of up to this many items is shown whole. */
const MAX_SHORT_LIST_LENGTH = 10;
const COLLAPSED_ITEM_COUNT = 5;
const ITEMS_PER_STEP = 50;

interface ExpandableListProps<Item> {
  /** Names the list for screen readers. */
  title: string;
  items: ItemList<Item>;
  /** Exceeds the length of `items` when the caller reads the rest in `onExpand`. */
  totalCount?: number;
  renderItem: (item: Item) => ReactNode;
  onExpand?: (visibleCount: number) => void;
}

/** Renders `items` in steps, because years of a diary hold thousands of them. */
export function ExpandableList<Item>({
  title,
  items,
  totalCount = items.length,
  renderItem,
  onExpand,
}: ExpandableListProps<Item>): ReactNode {
  const { t } = useTranslation('summary');
  const [itemLimit, setItemLimit] = useState(COLLAPSED_ITEM_COUNT);
  const visibleItems = items.slice(0, totalCount > MAX_SHORT_LIST_LENGTH ? itemLimit : totalCount);
  const hiddenCount = totalCount - visibleItems.length;
  const label = t('showMore', { count: hiddenCount });

  function expandList(): void {
    setItemLimit(itemLimit + ITEMS_PER_STEP);
    onExpand?.(itemLimit + ITEMS_PER_STEP);
  }

  return (
    <Column gap="sm">
      {visibleItems.map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          compact
          variant="tonal"
          label={label}
          accessibilityLabel={`${label}, ${title}`}
          onPress={expandList}
        />
      )}
    </Column>
  );
}
