import { useMemo } from 'react';

import { describeCycleChoice, listCycleChoices } from '../../core/cycle-choices';
import { useJournal } from '../../journal/use-journal';
import { Chip } from '../../ui/Chip';
import { ChipGroup, ChipScroller } from '../../ui/ChipGroup';
import { Field } from '../../ui/Field';
import type { RecordForm } from './RecordTextField';
import type { CycleOfferState } from './use-cycle-offer';

export interface CycleFieldProps {
  form: RecordForm;
  type: 'lesson' | 'makeup';
  recordId: string;
  cycleOffer: CycleOfferState;
}

export function CycleField({ form, type, recordId, cycleOffer }: CycleFieldProps) {
  const journal = useJournal();
  const { cycleId } = form.values;
  const cycles = useMemo(
    () => listCycleChoices(journal, type, recordId),
    [journal, type, recordId],
  );
  const description = useMemo(
    () => describeCycleChoice(journal, type, recordId, cycleId),
    [journal, type, recordId, cycleId],
  );
  const options = [
    ...cycles.map((cycle) => ({ value: cycle.id, label: cycle.title })),
    { value: '', label: 'No cycle' },
  ];
  return (
    <Field label="Cycle" counter={description}>
      <ChipScroller>
        <ChipGroup
          label="Cycle"
          options={options}
          value={cycleId}
          onChange={(id) => form.setValue('cycleId', id)}
        />
        {cycleOffer.isAvailable && (
          <Chip icon="add" label="New cycle" onPress={() => cycleOffer.setIsDeclined(false)} />
        )}
      </ChipScroller>
    </Field>
  );
}
