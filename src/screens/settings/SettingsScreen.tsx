import { router } from 'expo-router';

import { useSession } from '../../auth/session';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SettingsRow } from '../../ui/SettingsRow';
import { BackupFileRows } from '../backup/BackupFileRows';
import { BackupSection } from '../backup/BackupSection';
import { SpreadsheetRows } from '../spreadsheet/SpreadsheetRows';
import { AccountSection } from './AccountSection';
import { DeletionSection } from './DeletionSection';
import { DisplaySection } from './DisplaySection';

export function SettingsScreen() {
  const { user } = useSession();
  return (
    <Screen title="Settings" subtitle="Account, backups and display">
      <AccountSection />
      <BackupSection />
      <DisplaySection />
      <Section title="Files">
        <SpreadsheetRows />
        <BackupFileRows />
      </Section>
      {user && <DeletionSection />}
      <SettingsRow
        icon="information-circle"
        label="About Courtjot"
        subtitle="Version and privacy"
        onPress={() => router.navigate('/about')}
      />
    </Screen>
  );
}
