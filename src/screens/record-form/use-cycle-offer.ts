import { useState } from 'react';

import { findActiveCycle } from '../../core/cycles';
import type { EditorContent } from '../../core/editor-content';
import { useJournal } from '../../journal/use-journal';
import { useNewCycleForm } from '../cycles/use-new-cycle-form';

export type CycleOfferState = ReturnType<typeof useCycleOffer>;

/** The offer to create a cycle, made to a new lesson while no cycle is active. */
export function useCycleOffer({ type, isNew, values }: EditorContent) {
  const journal = useJournal();
  const { form, createCycle } = useNewCycleForm(values.date);
  const [isDeclined, setIsDeclined] = useState(false);
  const isAvailable = type === 'lesson' && isNew && !findActiveCycle(journal);
  const isOpen = isAvailable && !isDeclined;
  return { form, createCycle, isAvailable, isOpen, isEdited: isOpen && form.dirty, setIsDeclined };
}
