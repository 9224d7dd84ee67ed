import { LONG_TYPE_LABELS, TYPE_LABELS } from '../../core/record-labels';
import type { TypeFilter } from '../../core/record-lists';
import { RECORD_TYPES } from '../../core/records';
import { ChipGroup, ChipScroller } from '../../ui/ChipGroup';
import { EmptyState } from '../../ui/EmptyState';
import { TYPE_ICONS } from './TypeBadge';

const FILTER_OPTIONS: { value: TypeFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...RECORD_TYPES.map((type) => ({ value: type, label: TYPE_LABELS[type] })),
];

interface TypeFilterChipsProps {
  filter: TypeFilter;
  onChange(filter: TypeFilter): void;
}

export function TypeFilterChips({ filter, onChange }: TypeFilterChipsProps) {
  return (
    <ChipScroller>
      <ChipGroup label="Record type" options={FILTER_OPTIONS} value={filter} onChange={onChange} />
    </ChipScroller>
  );
}

export function EmptyFilterState({ filter }: { filter: TypeFilter }) {
  if (filter === 'all') {
    return (
      <EmptyState
        icon="albums"
        title="No records yet"
        message="Tap + on Home or Calendar after you next play."
      />
    );
  }
  return (
    <EmptyState
      icon={TYPE_ICONS[filter]}
      color={filter}
      title={`No ${LONG_TYPE_LABELS[filter].toLowerCase()}s under this filter`}
      message="Choose All to see every record."
    />
  );
}
