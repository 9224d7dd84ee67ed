import { formatDate } from '../../core/format';
import { LONG_TYPE_LABELS } from '../../core/record-labels';
import { RECORD_TYPES } from '../../core/records';
import type { ImportChoices, ImportQuestions } from '../../spreadsheet/import-settings';
import { formatExcerpt } from '../../spreadsheet/sheet';
import { DividedCard } from '../../ui/Card';
import { ChipGroup, type ChoiceProps } from '../../ui/ChipGroup';
import { Column } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const ORDER_LABELS = { dayFirst: 'Day first', monthFirst: 'Month first', yearFirst: 'Year first' };
const UNIT_OPTIONS = [
  { value: 'hours', label: 'Hours' },
  { value: 'minutes', label: 'Minutes' },
] as const;
const TYPE_OPTIONS = RECORD_TYPES.map((type) => ({ value: type, label: LONG_TYPE_LABELS[type] }));

interface QuestionListProps {
  questions: ImportQuestions;
  choices: ImportChoices;
  onChange(choices: ImportChoices): void;
}

export function QuestionList({ questions, choices, onChange }: QuestionListProps) {
  const { dateOrder, durationCell, unknownTypes } = questions;
  if (!dateOrder && !durationCell && unknownTypes.length === 0) return null;
  const untypedRows = choices.mapping.includes('type') ? 'the rows without one' : 'these records';

  return (
    <Section title="About this sheet">
      <DividedCard>
        {dateOrder && (
          <Question
            label={`Which date is “${dateOrder.exampleCell}”?`}
            options={dateOrder.choices.map(({ order, date }) => ({
              value: order,
              label: `${ORDER_LABELS[order]}: ${formatDate(date)}`,
            }))}
            value={choices.dateOrder}
            onChange={(order) => onChange({ ...choices, dateOrder: order })}
          />
        )}
        {durationCell && (
          <Question
            label={`Is the duration “${formatExcerpt(durationCell)}” in hours or minutes?`}
            options={UNIT_OPTIONS}
            value={choices.durationUnit}
            onChange={(durationUnit) => onChange({ ...choices, durationUnit })}
          />
        )}
        {unknownTypes.map(({ keyword, cell }) => (
          <Question
            key={keyword}
            label={
              keyword ? `Which type is “${formatExcerpt(cell)}”?` : `Which type are ${untypedRows}?`
            }
            options={TYPE_OPTIONS}
            value={choices.typesByKeyword.get(keyword)}
            onChange={(type) => {
              const typesByKeyword = new Map(choices.typesByKeyword).set(keyword, type);
              onChange({ ...choices, typesByKeyword });
            }}
          />
        ))}
      </DividedCard>
    </Section>
  );
}

function Question<Value extends string>(choiceProps: ChoiceProps<Value>) {
  return (
    <Column gap="xxs">
      <Text variant="label">{choiceProps.label}</Text>
      <ChipGroup {...choiceProps} />
    </Column>
  );
}
