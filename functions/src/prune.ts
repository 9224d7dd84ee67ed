import type { CollectionReference } from 'firebase-admin/firestore';

/** Equals KEPT_BACKUP_COUNT in the app's src/api/backup-service.ts. */
const KEPT_BACKUP_COUNT = 5;
const MAX_UPLOAD_IDLE_MS = 7 * 24 * 60 * 60 * 1000;

/** Orders by the server's `createdAt`, because a document id comes from the phone's clock. */
export async function deleteSurplusBackups(backups: CollectionReference): Promise<void> {
  const surplus = await backups.orderBy('createdAt', 'desc').offset(KEPT_BACKUP_COUNT).get();
  for (const { ref } of surplus.docs) {
    // `recursiveDelete` removes the parent last, which would list a backup that lacks chunks.
    await ref.delete();
    await backups.firestore.recursiveDelete(ref.collection('chunks'));
  }
}

/** Deletes chunks that have no meta document, once their upload is too old to be resumed. */
export async function deleteIdleUploads(
  backups: CollectionReference,
  nowMs: number,
): Promise<void> {
  // Unlike a query, `listDocuments` includes absent documents that have a subcollection.
  for (const backup of await backups.listDocuments()) {
    if ((await backup.get()).exists) continue;
    const chunks = backup.collection('chunks');
    const { docs } = await chunks.select().get();
    const isIdle = docs.every((chunk) => nowMs - chunk.createTime.toMillis() > MAX_UPLOAD_IDLE_MS);
    if (isIdle) await backups.firestore.recursiveDelete(chunks);
  }
}
