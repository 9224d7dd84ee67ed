import { doc, getDoc, getDocs, orderBy, query, type Firestore } from 'firebase/firestore/lite';

import type { BackupService } from './backup-service';
import { deleteAllBackups } from './firestore-deletion';
import {
  getBackupsRef,
  getChunksRef,
  listIndexes,
  PARALLEL_CHUNK_COUNT,
  parseMeta,
  type ChunkDocument,
} from './firestore-documents';
import { awaitResponse, DEFAULT_TIMEOUTS } from './firestore-request';
import { uploadBackup } from './firestore-upload';
import { runConcurrently } from './run-concurrently';

/**
 * Uses the Lite SDK. Offline, the full SDK hangs, delivers abandoned writes later, and reports an
 * empty list as success.
 */
export function createFirestoreBackups(
  firestore: Firestore,
  timeouts = DEFAULT_TIMEOUTS,
): BackupService {
  return {
    uploadBackup: (request) => uploadBackup(firestore, timeouts, request),
    deleteAllBackups: (uid) => deleteAllBackups(firestore, timeouts, uid),

    async listBackups(uid, signal) {
      const newestFirst = query(getBackupsRef(firestore, uid), orderBy('createdAt', 'desc'));
      const metas = await awaitResponse(getDocs(newestFirst), timeouts.metadataMs, signal);
      return metas.docs.map(parseMeta);
    },

    async downloadBackup(request) {
      const { chunkCount, writeChunk, signal, onProgress } = request;
      const chunksRef = getChunksRef(firestore, request);
      let completedCount = 0;
      await runConcurrently(listIndexes(0, chunkCount), PARALLEL_CHUNK_COUNT, async (index) => {
        const read = getDoc(doc(chunksRef, String(index)));
        const chunk = await awaitResponse(read, timeouts.chunkMs, signal);
        if (chunk.exists()) await writeChunk(index, (chunk.data() as ChunkDocument).data);
        completedCount += 1;
        onProgress?.(completedCount / chunkCount);
      });
    },
  };
}
