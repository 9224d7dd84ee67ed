import {
  collection,
  doc,
  type Firestore,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase/firestore/lite';

import type { BackupLocation, BackupManifest, BackupMeta } from './backup-service';

export const PARALLEL_CHUNK_COUNT = 4;

export interface ChunkDocument {
  ownerUid: string;
  index: number;
  data: string;
}

interface MetaDocument extends BackupManifest {
  createdAt: Timestamp;
}

export function getBackupsRef(firestore: Firestore, uid: string) {
  return collection(firestore, 'users', uid, 'backups');
}

export function getMetaRef(firestore: Firestore, { uid, backupId }: BackupLocation) {
  return doc(getBackupsRef(firestore, uid), backupId);
}

export function getChunksRef(firestore: Firestore, location: BackupLocation) {
  return collection(getMetaRef(firestore, location), 'chunks');
}

/** The cast is safe because firestore.rules enforces the document's fields and types. */
export function parseMeta(snapshot: QueryDocumentSnapshot): BackupMeta {
  const { createdAt, ...manifest } = snapshot.data() as MetaDocument;
  return { ...manifest, id: snapshot.id, createdAt: createdAt.toDate().toISOString() };
}

/** `endIndex` is exclusive. */
export function listIndexes(startIndex: number, endIndex: number): number[] {
  return Array.from({ length: endIndex - startIndex }, (_, offset) => startIndex + offset);
}
