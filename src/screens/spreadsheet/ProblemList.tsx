import { useState } from 'react';

import type { RowProblem } from '../../spreadsheet/plan-import';
import { formatRowPosition } from '../../spreadsheet/sheet';
import { Button } from '../../ui/Button';
import { DividedCard } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const INITIAL_VISIBLE_COUNT = 5;
const PAGE_SIZE = 50;

export function ProblemList({ problems }: { problems: readonly RowProblem[] }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);
  if (problems.length === 0) return null;
  const nextPageSize = Math.min(PAGE_SIZE, problems.length - visibleCount);

  return (
    <Section title="Rows to fix">
      <Text color="muted">
        Fix these in your sheet and import it again. Only new rows are added.
      </Text>
      <DividedCard>
        {problems.slice(0, visibleCount).map((problem) => (
          <Column key={problem.lineNumber} accessible gap="none">
            <Text variant="label" color="warning">
              {formatRowPosition(problem)}
            </Text>
            <Text>{problem.message}</Text>
          </Column>
        ))}
      </DividedCard>
      {nextPageSize > 0 && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={`Show ${nextPageSize} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
