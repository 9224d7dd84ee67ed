import { useMemo } from 'react';

import { getCycleProgress } from '../../core/cycles';
import { formatCount } from '../../core/format';
import type { LessonCycle } from '../../core/journal';
import { useJournal } from '../../journal/use-journal';
import { Figure } from '../../ui/Figure';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SessionMeter } from './SessionMeter';

export function CycleSummary({ cycle }: { cycle: LessonCycle }) {
  const journal = useJournal();
  const { completed, remaining, makeupsOwed } = useMemo(
    () => getCycleProgress(journal, cycle),
    [journal, cycle],
  );
  return (
    <Column gap="xxs">
      <Figure prefix="Completed" value={`${completed}/${cycle.totalSessions}`} />
      <SessionMeter completed={completed} total={cycle.totalSessions} />
      <Row wrap gap="xxs" justify="space-between">
        <Text>Remaining {remaining}</Text>
        {makeupsOwed > 0 && (
          <Text variant="caption" color="warning">
            {formatCount(makeupsOwed, 'makeup')} owed
          </Text>
        )}
      </Row>
    </Column>
  );
}
