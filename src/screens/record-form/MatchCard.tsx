import { MAX_TEXT_LENGTH } from '../../core/limits';
import { resolveOutcome, type MatchErrors, type MatchFormValues } from '../../core/match-form';
import type { RecentNames } from '../../core/recent-names';
import { OUTCOME_LABELS } from '../../core/record-labels';
import { OUTCOMES } from '../../core/records';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { NameField } from './NameField';

const OUTCOME_OPTIONS = [
  ...OUTCOMES.map((outcome) => ({ value: outcome, label: OUTCOME_LABELS[outcome] })),
  { value: 'none', label: 'None' } as const,
];

interface MatchCardProps {
  matchNumber: number;
  match: MatchFormValues;
  errors: MatchErrors | undefined;
  hasRounds: boolean;
  recentNames: RecentNames;
  onChange(changes: Partial<MatchFormValues>): void;
  onRemove(): void;
}

export function MatchCard({
  matchNumber,
  match,
  errors,
  hasRounds,
  recentNames,
  onChange,
  onRemove,
}: MatchCardProps) {
  function bindText(name: 'round' | 'partner' | 'opponents' | 'score') {
    return {
      value: match[name],
      error: errors?.[name],
      lengthLimit: MAX_TEXT_LENGTH,
      onChangeText: (text: string) => onChange({ [name]: text }),
    };
  }

  return (
    <Card role="group" aria-label={`Match ${matchNumber}`}>
      <Row justify="space-between">
        <Text role="heading" variant="section">
          Match {matchNumber}
        </Text>
        <IconButton
          variant="plain"
          icon="trash"
          label={`Remove match ${matchNumber}`}
          onPress={onRemove}
        />
      </Row>
      {hasRounds && <TextField label="Round" {...bindText('round')} />}
      <NameField
        label="Partner"
        placeholder="Leave empty for singles"
        recentNames={recentNames.partners}
        {...bindText('partner')}
      />
      <NameField
        label="Opponents"
        placeholder="One name, or two with &"
        allowsMultiple
        recentNames={recentNames.opponents}
        {...bindText('opponents')}
      />
      <TextField
        label="Score"
        placeholder="Your side first: 6-4 3-6 10-7"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        {...bindText('score')}
      />
      <Field label="Outcome">
        <SegmentedControl
          label="Outcome"
          options={OUTCOME_OPTIONS}
          value={resolveOutcome(match) ?? 'none'}
          onChange={(outcome) => onChange({ outcome })}
        />
      </Field>
    </Card>
  );
}
