import { router } from 'expo-router';
import { useState } from 'react';

import { useGatedAction } from '../../auth/use-gated-action';
import type { LocalDate } from '../../core/dates';
import type { RecordType } from '../../core/records';

export type TypeChooserState = ReturnType<typeof useTypeChooser>;

/** The state of the chooser for a new record dated `date`. */
export function useTypeChooser(date: LocalDate) {
  const [isOpen, setIsOpen] = useState(false);
  const open = useGatedAction('addRecord', () => setIsOpen(true));
  const close = () => setIsOpen(false);

  function openForm(type: RecordType) {
    close();
    router.navigate({ pathname: '/form/new/[type]', params: { type, date } });
  }

  return { date, isOpen, open, close, openForm };
}
