import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';

import { deleteIdleUploads, deleteSurplusBackups } from './prune';

initializeApp();

// Events arrive at least once and in any order, so each run works from a fresh query.
export const pruneBackups = onDocumentCreated(
  { document: 'users/{uid}/backups/{backupId}', retry: true },
  async ({ params }) => {
    const backups = getFirestore().collection(`users/${params.uid}/backups`);
    await deleteSurplusBackups(backups);
    await deleteIdleUploads(backups, Date.now());
  },
);
