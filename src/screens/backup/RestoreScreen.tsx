import { useNavigation } from 'expo-router';

import { goBack } from '../../navigation/go-back';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { RestoreFileRow } from './BackupFileRows';
import { CloudBackupList } from './CloudBackupList';
import { JobPanel } from './JobPanel';
import { useJobState } from './use-account-backup';
import { useBackupActions } from './use-backup-actions';

export function RestoreScreen() {
  const navigation = useNavigation();
  const job = useJobState();
  const { startCloudRestore, startFileRestore } = useBackupActions(() => {
    // The job outlives this screen.
    if (navigation.isFocused()) goBack();
  });

  return (
    <Screen title="Restore" onBack={goBack} footer={job && <JobPanel job={job} />}>
      <Text color="muted">
        A backup replaces the journal on this phone. You see what would change before you confirm.
      </Text>
      <Section title="Your backups">
        <CloudBackupList onSelect={startCloudRestore} />
      </Section>
      <Section title="Backup file">
        <RestoreFileRow onPress={startFileRestore} />
      </Section>
    </Screen>
  );
}
