import { useState, type ReactNode } from 'react';

import { Button } from './Button';

const INITIAL_ITEM_COUNT = 4;
const BATCH_SIZE = 30;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  /** Must return an element with a `key`. */
  renderItem(item: Item): ReactNode;
}

export function ExpandableList<Item>({ items, renderItem }: ExpandableListProps<Item>) {
  const [limit, setLimit] = useState(INITIAL_ITEM_COUNT);
  const nextBatchSize = Math.min(BATCH_SIZE, items.length - limit);
  return (
    <>
      {items.slice(0, limit).map(renderItem)}
      {nextBatchSize > 0 && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={`Show ${nextBatchSize} more`}
          onPress={() => setLimit(limit + nextBatchSize)}
        />
      )}
    </>
  );
}
