import { usePreferences } from '../../bootstrap/PreferencesProvider';
import { useErrorHandler } from '../../bootstrap/use-error-handler';
import type { Preferences } from '../../db/preferences';
import { STORAGE_FAILURE_MESSAGE } from '../../journal/use-commit';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const FIRST_WEEKDAY_OPTIONS = [
  { value: 1, label: 'Monday' },
  { value: 6, label: 'Saturday' },
  { value: 0, label: 'Sunday' },
];

export function DisplaySection() {
  const { appearance, firstWeekday, updatePreferences } = usePreferences();
  const handleError = useErrorHandler();

  function savePreferences(changes: Partial<Preferences>) {
    updatePreferences(changes).catch((error) => handleError(error, STORAGE_FAILURE_MESSAGE));
  }

  return (
    <Section title="Display">
      <Card gap="md">
        <Field label="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={(value) => savePreferences({ appearance: value })}
          />
        </Field>
        <Field label="First day of the week">
          <SegmentedControl
            label="First day of the week"
            options={FIRST_WEEKDAY_OPTIONS}
            value={firstWeekday}
            onChange={(value) => savePreferences({ firstWeekday: value })}
          />
        </Field>
      </Card>
    </Section>
  );
}
