import { getFieldDefinition, type Field } from '../../spreadsheet/fields';

export type FieldOption = Field | 'unused';

const LABEL_OVERRIDES: Partial<Record<FieldOption, string>> = {
  duration: 'Duration',
  extraNote: 'Add to notes',
  'matches.0.partner': 'Partner',
  'matches.0.opponents': 'Opponents',
  'matches.0.score': 'Score',
  'matches.0.outcome': 'Win or loss',
  'matches.0.round': 'Round',
};

// The remaining fields occur only in the app's own export, where their headers match.
const ASSIGNABLE_OPTIONS: readonly FieldOption[] = [
  'unused',
  'extraNote',
  'date',
  'type',
  'startTime',
  'endTime',
  'duration',
  'place',
  'notes',
  'feeling',
  'rememberNext',
  'matches.0.partner',
  'matches.0.opponents',
  'matches.0.score',
  'matches.0.outcome',
  'matches.0.round',
  'name',
  'organizer',
  'teamCount',
  'finalResult',
];

export function getOptionLabel(option: FieldOption): string {
  if (option === 'unused') return 'Not used';
  return LABEL_OVERRIDES[option] ?? getFieldDefinition(option).label;
}

/** Includes `matchedOption`, so that a reassignment can be undone. */
export function listFieldOptions(matchedOption: FieldOption) {
  const options = new Set([...ASSIGNABLE_OPTIONS, matchedOption]);
  return [...options].map((value) => ({ value, label: getOptionLabel(value) }));
}
