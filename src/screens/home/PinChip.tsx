import { planSetPinned } from '../../core/cues';
import type { JournalRecord } from '../../core/records';
import { useCommit } from '../../journal/use-commit';
import { Chip } from '../../ui/Chip';

export function PinChip({ record }: { record: JournalRecord }) {
  const commitChange = useCommit();
  const isPinned = record.pinnedAt !== undefined;
  return (
    <Chip
      role="checkbox"
      icon="bookmark"
      label={isPinned ? 'Pinned' : 'Pin to focus'}
      isSelected={isPinned}
      onPress={() =>
        commitChange((journal, now) => planSetPinned(journal, record.id, !isPinned, now))
      }
    />
  );
}
