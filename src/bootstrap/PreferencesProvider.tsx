import { useState, type ReactNode } from 'react';

import { createStoredPreferences, type Preferences } from '../db/preferences';
import { getRegionFirstWeekday } from '../device/locale';
import { ThemeProvider } from '../theme/ThemeProvider';
import { createRequiredContext } from './required-context';
import { useServices } from './services';

interface PreferencesValue extends Required<Preferences> {
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesValue>('PreferencesContext');
export { usePreferences };

interface PreferencesProviderProps {
  initialPreferences: Preferences;
  children: ReactNode;
}

export function PreferencesProvider({ initialPreferences, children }: PreferencesProviderProps) {
  const { storage } = useServices();
  const [preferences, setPreferences] = useState(initialPreferences);
  const { appearance, firstWeekday = getRegionFirstWeekday() } = preferences;

  function updatePreferences(changes: Partial<Preferences>) {
    const updated = { ...preferences, ...changes };
    setPreferences(updated);
    return createStoredPreferences(storage).write(updated);
  }

  return (
    <PreferencesContext value={{ appearance, firstWeekday, updatePreferences }}>
      <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
    </PreferencesContext>
  );
}
