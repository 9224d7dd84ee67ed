import { useState } from 'react';

import { selectNewestRecords, type TypeFilter } from '../../core/record-lists';
import { useJournal } from '../../journal/use-journal';
import { Section } from '../../ui/Section';
import { RecordRow } from '../records/RecordRow';
import { EmptyFilterState, TypeFilterChips } from '../records/TypeFilterChips';

const RECENT_RECORD_COUNT = 10;

export function RecentRecords() {
  const [filter, setFilter] = useState<TypeFilter>('all');
  const records = selectNewestRecords(useJournal(), filter, RECENT_RECORD_COUNT);
  return (
    <Section title="Recent records">
      <TypeFilterChips filter={filter} onChange={setFilter} />
      {records.length === 0 && <EmptyFilterState filter={filter} />}
      {records.map((record) => (
        <RecordRow key={record.id} record={record} />
      ))}
    </Section>
  );
}
