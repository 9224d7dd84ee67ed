import {
  collectionGroup,
  doc,
  getDocs,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore/lite';

import { getBackupsRef, listIndexes, type ChunkDocument } from './firestore-documents';
import { awaitResponse, type RequestTimeouts } from './firestore-request';

// The size of each deleted document counts towards Firestore's 10 MiB limit on a commit.
const BATCH_SIZE = 20;

export async function deleteAllBackups(
  firestore: Firestore,
  timeouts: RequestTimeouts,
  uid: string,
): Promise<void> {
  async function deleteDocuments(refs: DocumentReference[]) {
    for (let start = 0; start < refs.length; start += BATCH_SIZE) {
      const batch = writeBatch(firestore);
      refs.slice(start, start + BATCH_SIZE).forEach((ref) => batch.delete(ref));
      await awaitResponse(batch.commit(), timeouts.metadataMs);
    }
  }

  /** A query downloads each result's data, so this asks for one chunk and infers the others. */
  async function findHighestChunk() {
    const highestChunkQuery = query(
      collectionGroup(firestore, 'chunks'),
      where('ownerUid', '==', uid),
      orderBy('index', 'desc'),
      limit(1),
    );
    return (await awaitResponse(getDocs(highestChunkQuery), timeouts.chunkMs)).docs[0];
  }

  const metas = await awaitResponse(getDocs(getBackupsRef(firestore, uid)), timeouts.metadataMs);
  await deleteDocuments(metas.docs.map((meta) => meta.ref));

  for (let chunk = await findHighestChunk(); chunk; chunk = await findHighestChunk()) {
    const chunksRef = chunk.ref.parent;
    const indexes = listIndexes(0, (chunk.data() as ChunkDocument).index + 1);
    await deleteDocuments(indexes.map((index) => doc(chunksRef, String(index))));
  }
}
