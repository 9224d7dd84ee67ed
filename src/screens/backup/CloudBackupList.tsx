import { KEPT_BACKUP_COUNT, type BackupMeta } from '../../api/backup-service';
import { formatCount, formatTimestamp, joinMetadata } from '../../core/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { SettingsRow } from '../../ui/SettingsRow';
import { formatSize } from './backup-text';
import { useCloudBackups } from './use-cloud-backups';

export function CloudBackupList({ onSelect }: { onSelect(meta: BackupMeta): void }) {
  const { state, reload } = useCloudBackups();

  if (state.status === 'loaded' && state.backups.length > 0) {
    // Any further backup is about to be pruned.
    return state.backups
      .slice(0, KEPT_BACKUP_COUNT)
      .map((meta, index) => (
        <SettingsRow
          key={meta.id}
          icon="cloud-done"
          color={index === 0 ? 'success' : 'text'}
          label={formatTimestamp(meta.createdAt)}
          subtitle={joinMetadata([
            formatCount(meta.recordCount, 'record'),
            formatSize(meta.sizeBytes),
            index === 0 && 'Newest',
          ])}
          onPress={() => onSelect(meta)}
        />
      ));
  }

  return (
    <Card>
      {state.status === 'loading' && <LoadingState label="Looking for backups" />}
      {state.status === 'loaded' && (
        <EmptyState
          icon="cloud"
          title="No backups yet"
          message="Make one with Back up now, in Settings on the phone that has your journal."
        />
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon="cloud-offline"
          color="warning"
          title="Could not list your backups"
          message={state.message}
        >
          <Button label="Retry" onPress={reload} />
        </EmptyState>
      )}
    </Card>
  );
}
