import { router } from 'expo-router';

import { useSession } from '../../auth/session';
import { getSignInHref } from '../../auth/sign-in-route';
import { useErrorHandler } from '../../bootstrap/use-error-handler';
import { Section } from '../../ui/Section';
import { SettingsRow } from '../../ui/SettingsRow';

export function AccountSection() {
  const { user, signOut } = useSession();
  const handleError = useErrorHandler();
  return (
    <Section title="Account">
      {user ? (
        <SettingsRow
          icon="log-out"
          label="Sign out"
          subtitle={`Signed in as ${user.email}`}
          onPress={() =>
            signOut().catch((error) => handleError(error, 'Could not sign out. Try again.'))
          }
        />
      ) : (
        <SettingsRow
          icon="log-in"
          color="success"
          label="Sign in"
          subtitle="Open your journal, or create an account"
          onPress={() => router.navigate(getSignInHref('/settings'))}
        />
      )}
    </Section>
  );
}
