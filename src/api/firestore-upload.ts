import {
  doc,
  getCount,
  getDoc,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Firestore,
} from 'firebase/firestore/lite';

import { throwIfAborted } from '../core/cancellation';
import type { BackupMeta, UploadRequest } from './backup-service';
import {
  getChunksRef,
  getMetaRef,
  listIndexes,
  PARALLEL_CHUNK_COUNT,
  parseMeta,
  type ChunkDocument,
} from './firestore-documents';
import { awaitResponse, type RequestTimeouts } from './firestore-request';
import { runConcurrently } from './run-concurrently';

export async function uploadBackup(
  firestore: Firestore,
  timeouts: RequestTimeouts,
  request: UploadRequest,
): Promise<BackupMeta> {
  const { uid, manifest, readChunk, signal, onProgress } = request;
  const metaRef = getMetaRef(firestore, request);
  const chunksRef = getChunksRef(firestore, request);

  /** Bisects with count queries, because listing the chunks would download their data. */
  async function findMissingIndexes(start: number, end: number): Promise<number[]> {
    const range = query(chunksRef, where('index', '>=', start), where('index', '<', end));
    const { count } = (await awaitResponse(getCount(range), timeouts.metadataMs, signal)).data();
    if (count === end - start) return [];
    if (count === 0) return listIndexes(start, end);
    const middle = Math.floor((start + end) / 2);
    const halves = [findMissingIndexes(start, middle), findMissingIndexes(middle, end)];
    return (await Promise.all(halves)).flat();
  }

  async function writeChunks(indexes: number[]) {
    let storedCount = manifest.chunkCount - indexes.length;
    onProgress?.(storedCount / manifest.chunkCount);
    await runConcurrently(indexes, PARALLEL_CHUNK_COUNT, async (index) => {
      const chunk: ChunkDocument = { ownerUid: uid, index, data: await readChunk(index) };
      throwIfAborted(signal);
      await awaitResponse(setDoc(doc(chunksRef, String(index)), chunk), timeouts.chunkMs, signal);
      storedCount += 1;
      onProgress?.(storedCount / manifest.chunkCount);
    });
  }

  /** The read decides the result: the reply to this write, or to an earlier one, can be lost. */
  async function writeMeta() {
    throwIfAborted(signal);
    const write = setDoc(metaRef, { ...manifest, createdAt: serverTimestamp() });
    const writeError = await awaitResponse(write, timeouts.metadataMs).catch(
      (error: unknown) => error,
    );
    const snapshot = await awaitResponse(getDoc(metaRef), timeouts.metadataMs);
    if (snapshot.exists() && snapshot.get('digest') === manifest.digest) return parseMeta(snapshot);
    throw writeError ?? new Error(`backupId=${metaRef.id} has no meta document after its write`);
  }

  await writeChunks(await findMissingIndexes(0, manifest.chunkCount));
  // The rules can verify only the last chunk.
  const missingIndexes = await findMissingIndexes(0, manifest.chunkCount);
  if (missingIndexes.length > 0) {
    throw new Error(`backupId=${metaRef.id} lacks ${missingIndexes.length} uploaded chunks`);
  }
  return writeMeta();
}
