import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalMonth } from '../../core/dates';
import { formatMonth } from '../../core/format';
import { insertMonthHeaders, selectNewestRecords, type TypeFilter } from '../../core/record-lists';
import type { JournalRecord } from '../../core/records';
import { useJournal } from '../../journal/use-journal';
import { SPACING } from '../../theme/tokens';
import { CardList } from '../../ui/CardList';
import { Text } from '../../ui/Text';
import { RecordRow } from './RecordRow';
import { EmptyFilterState } from './TypeFilterChips';

type ListItem = LocalMonth | JournalRecord;

// FlashList lays out every item that it is given, so the list grows as the player scrolls.
const BATCH_SIZE = 200;

function renderItem({ item }: { item: ListItem }) {
  if (typeof item !== 'string') return <RecordRow record={item} />;
  return (
    <Text role="heading" variant="section" style={styles.month}>
      {formatMonth(item)}
    </Text>
  );
}

const getItemKey = (item: ListItem) => (typeof item === 'string' ? item : item.id);
const getItemType = (item: ListItem) => (typeof item === 'string' ? 'month' : 'record');

export function RecordList({ filter }: { filter: TypeFilter }) {
  const journal = useJournal();
  const [limit, setLimit] = useState(BATCH_SIZE);
  const records = useMemo(
    () => selectNewestRecords(journal, filter, limit),
    [journal, filter, limit],
  );
  const items = useMemo(() => insertMonthHeaders(records), [records]);
  return (
    <CardList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      onEndReached={() => setLimit(records.length + BATCH_SIZE)}
      onEndReachedThreshold={4}
      ListEmptyComponent={<EmptyFilterState filter={filter} />}
    />
  );
}

const styles = StyleSheet.create({ month: { paddingTop: SPACING.xs } });
