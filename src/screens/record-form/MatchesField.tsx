import { MAX_MATCH_COUNT } from '../../core/limits';
import { createMatchValues, type MatchErrors, type MatchFormValues } from '../../core/match-form';
import type { RecentNames } from '../../core/recent-names';
import { isBlank } from '../../core/text';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/DialogProvider';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { MatchCard } from './MatchCard';
import type { RecordForm } from './RecordTextField';

interface MatchesFieldProps {
  form: RecordForm;
  hasRounds: boolean;
  recentNames: RecentNames;
}

export function MatchesField({ form, ...cardProps }: MatchesFieldProps) {
  const { confirm } = useDialog();
  const { matches } = form.values;
  const errors = form.errors.matches as MatchErrors[] | undefined;
  const setMatches = (nextMatches: MatchFormValues[]) => form.setValue('matches', nextMatches);

  function updateMatch(match: MatchFormValues, changes: Partial<MatchFormValues>) {
    setMatches(matches.map((other) => (other === match ? { ...match, ...changes } : other)));
  }

  async function removeMatch(match: MatchFormValues) {
    const isConfirmed =
      isBlank(match.opponents + match.score + match.round) ||
      (await confirm({ title: 'Remove this match?', confirmLabel: 'Remove', isDestructive: true }));
    if (isConfirmed) setMatches(matches.filter((other) => other !== match));
  }

  return (
    <>
      {matches.map((match, index) => (
        <MatchCard
          key={index}
          matchNumber={index + 1}
          match={match}
          errors={errors?.[index]}
          onChange={(changes) => updateMatch(match, changes)}
          onRemove={() => removeMatch(match)}
          {...cardProps}
        />
      ))}
      <Row>
        {matches.length < MAX_MATCH_COUNT ? (
          <Chip
            icon="add"
            label="Add match"
            onPress={() => setMatches([...matches, createMatchValues(matches.at(-1))])}
          />
        ) : (
          <Text color="muted">A record holds up to {MAX_MATCH_COUNT} matches.</Text>
        )}
      </Row>
    </>
  );
}
