import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';

const INITIAL_ITEM_COUNT = 15;
const ITEMS_PER_STEP = 50;

interface ExpandableListProps<Item> {
  /** Names the list for screen readers. */
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

/** Renders `items` in steps, because years of a diary hold thousands of them. */
export function ExpandableList<Item>({
  title,
  items,
  renderItem,
}: ExpandableListProps<Item>): ReactNode {
  const { t } = useTranslation('summary');
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const label = t('showMore', { count: items.length - visibleCount });
  return (
    <Column gap="sm">
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {items.length > visibleCount && (
        <Button
          compact
          variant="tonal"
          label={label}
          accessibilityLabel={`${label}, ${title}`}
          onPress={() => setVisibleCount(visibleCount + ITEMS_PER_STEP)}
        />
      )}
    </Column>
  );
}
