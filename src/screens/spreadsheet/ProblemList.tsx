import type { RowProblem } from '../../spreadsheet/plan-import';
import { formatRowPosition } from '../../spreadsheet/sheet';
import { Card } from '../../ui/Card';
import { ExpandableList } from '../../ui/ExpandableList';
import { Column } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

function renderProblem(problem: RowProblem) {
  return (
    <Column key={problem.lineNumber} accessible gap="none">
      <Text variant="label" color="warning">
        {formatRowPosition(problem)}
      </Text>
      <Text>{problem.message}</Text>
    </Column>
  );
}

export function ProblemList({ problems }: { problems: readonly RowProblem[] }) {
  if (problems.length === 0) return null;
  return (
    <Section title="Rows to fix">
      <Text color="muted">
        Fix these in your sheet and import it again. Only new rows are added.
      </Text>
      <Card>
        <ExpandableList items={problems} renderItem={renderProblem} />
      </Card>
    </Section>
  );
}
