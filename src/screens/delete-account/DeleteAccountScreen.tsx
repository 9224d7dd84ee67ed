import { useSession } from '../../auth/session';
import { goBack } from '../../navigation/go-back';
import { Button } from '../../ui/Button';
import { DividedCard } from '../../ui/Card';
import { FormScreen } from '../../ui/FormScreen';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { PasswordField } from '../../ui/PasswordField';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useAccountDeletion } from './use-account-deletion';

const DELETED_ITEMS: { icon: IconName; label: string }[] = [
  { icon: 'person', label: 'Your Courtjot account' },
  { icon: 'cloud', label: 'Every backup in that account' },
  { icon: 'phone-portrait', label: 'Your records and drawings on this phone' },
];

export function DeleteAccountScreen() {
  const { user } = useSession();
  const { form, failureMessage } = useAccountDeletion();

  return (
    <FormScreen
      title="Delete account"
      subtitle={user?.email}
      onBack={goBack}
      footer={
        <>
          {failureMessage !== undefined && <Notice status="danger" message={failureMessage} />}
          <Button
            variant="danger"
            label="Delete account"
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Section title="What will be deleted">
        <DividedCard>
          {DELETED_ITEMS.map(({ icon, label }) => (
            <Row key={icon}>
              <IconTile icon={icon} color="danger" />
              <Text variant="label">{label}</Text>
            </Row>
          ))}
        </DividedCard>
        <Text color="muted">
          This cannot be undone. To keep a copy, first use Save backup file in Settings.
        </Text>
      </Section>
      <PasswordField
        {...form.bindText('password')}
        readOnly={form.isSubmitting}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
