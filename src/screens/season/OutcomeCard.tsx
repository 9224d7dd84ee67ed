import { formatNumber } from '../../core/format';
import { OUTCOMES, type Outcome } from '../../core/records';
import { sumOutcomes, type OutcomeCounts } from '../../core/season-outcomes';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Headline } from './Headline';
import { LegendItem } from './LegendItem';
import { OutcomeBar, SEGMENT_COLORS } from './OutcomeBar';

const PLURAL_LABELS: Record<Outcome, string> = { win: 'Wins', loss: 'Losses', draw: 'Draws' };

export function OutcomeCard({ counts }: { counts: OutcomeCounts }) {
  const resultCount = sumOutcomes(counts);
  if (resultCount === 0) {
    return (
      <Card gap="xxs">
        <Text variant="label">No results yet</Text>
        <Text color="muted">Add a match to a game or tournament to count wins and losses.</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Row wrap justify="space-between">
        <Headline value={resultCount} singular="result" />
        <Badge label={`${Math.round((100 * counts.win) / resultCount)}% won`} color="success" />
      </Row>
      <OutcomeBar counts={counts} />
      <Row wrap gap="xl">
        {OUTCOMES.map((outcome) => (
          <LegendItem
            key={outcome}
            color={SEGMENT_COLORS[outcome]}
            label={PLURAL_LABELS[outcome]}
            value={formatNumber(counts[outcome])}
          />
        ))}
      </Row>
    </Card>
  );
}
