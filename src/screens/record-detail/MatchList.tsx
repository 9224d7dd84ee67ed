import { describeMatch } from '../../core/record-details';
import { OUTCOME_LABELS } from '../../core/record-labels';
import type { Match, Outcome } from '../../core/records';
import { isBlank } from '../../core/text';
import type { ColorName } from '../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { DividedCard } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const OUTCOME_COLORS: Record<Outcome, ColorName> = { win: 'success', loss: 'danger', draw: 'text' };

export function MatchList({ matches }: { matches: Match[] }) {
  return (
    <Section title="Matches">
      <DividedCard>
        {matches.map((match, index) => {
          const description = describeMatch(match);
          return (
            <Row key={index}>
              <Column fill gap="none">
                <Text variant="section">
                  {isBlank(match.score) ? `Match ${index + 1}` : match.score}
                </Text>
                {description !== '' && <Text color="muted">{description}</Text>}
              </Column>
              {match.outcome && (
                <Badge
                  label={OUTCOME_LABELS[match.outcome]}
                  color={OUTCOME_COLORS[match.outcome]}
                />
              )}
            </Row>
          );
        })}
      </DividedCard>
    </Section>
  );
}
