import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { BackupMeta } from '../../api/backup-service';
import { listCloudBackups } from '../../backup/cloud-backup';
import { formatCount, formatTimestamp, joinMetadata } from '../../core/format';
import { NoticeCard } from './NoticeCard';
import { useBackupStatus, type AccountBackup } from './use-account-backup';

/** Looks for a backup in the background, and renders nothing unless it finds one. */
export function RestoreOffer({ backup: { context, statusStore } }: { backup: AccountBackup }) {
  const dismissedBackupId = useBackupStatus()?.dismissedBackupId;
  const [newest, setNewest] = useState<BackupMeta>();

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      listCloudBackups(context, { signal: controller.signal, requestPassword: async () => false })
        .then((backups) => setNewest(backups[0]))
        // The player did not ask for this request, so its failure is not shown.
        .catch(() => undefined);
      return () => controller.abort();
    }, [context]),
  );

  if (!newest || newest.id === dismissedBackupId) return null;
  return (
    <NoticeCard
      icon="cloud-download"
      color="success"
      title="Your account has a backup"
      message={joinMetadata([
        formatCount(newest.recordCount, 'record'),
        formatTimestamp(newest.createdAt),
      ])}
      actionLabel="See backups"
      onAction={() => router.navigate('/restore')}
      onDismiss={() => statusStore.update({ dismissedBackupId: newest.id })}
    />
  );
}
