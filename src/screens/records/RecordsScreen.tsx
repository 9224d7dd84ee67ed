import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../core/format';
import type { TypeFilter } from '../../core/record-lists';
import { useJournal } from '../../journal/use-journal';
import { SPACING } from '../../theme/tokens';
import { Header } from '../../ui/Header';
import { Column } from '../../ui/Layout';
import { ScreenFrame } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { CycleList } from '../cycles/CycleList';
import { RecordList } from './RecordList';
import { TypeFilterChips } from './TypeFilterChips';

const SEGMENTS = [
  { value: 'records', label: 'By month' },
  { value: 'cycles', label: 'Lesson cycles' },
] as const;

export function RecordsScreen() {
  const { records } = useJournal();
  const [segment, setSegment] = useState<'records' | 'cycles'>('records');
  const [filter, setFilter] = useState<TypeFilter>('all');
  return (
    <ScreenFrame>
      <Header title="Records" subtitle={formatCount(records.length, 'record')} />
      <Column gap="xs" style={styles.controls}>
        <SegmentedControl label="View" options={SEGMENTS} value={segment} onChange={setSegment} />
        {segment === 'records' && <TypeFilterChips filter={filter} onChange={setFilter} />}
      </Column>
      {segment === 'records' ? <RecordList key={filter} filter={filter} /> : <CycleList />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
