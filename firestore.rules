rules_version = '2';

// Only backups are matched. Every other path, `users/{uid}` included, is denied to all clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // These two equal CHUNK_LENGTH and MAX_CHUNK_COUNT in src/backup/backup-format.ts.
    function getChunkLength() {
      return 262144;
    }

    function getMaxChunkCount() {
      return 4096;
    }

    match /users/{uid}/backups/{backupId} {
      function isFinished() {
        return exists(/databases/$(database)/documents/users/$(uid)/backups/$(backupId));
      }

      function hasChunk(index) {
        return exists(/databases/$(database)/documents/users/$(uid)/backups/$(backupId)/chunks/$(string(index)));
      }

      function isValidMeta(meta) {
        return hasExactFields(meta, ['createdAt', 'format', 'sizeBytes', 'recordCount', 'chunkCount', 'digest'])
          && meta.createdAt == request.time
          && isIntegerInRange(meta.format, 1, 1000)
          && isIntegerInRange(meta.recordCount, 0, 10000000)
          && isIntegerInRange(meta.chunkCount, 1, getMaxChunkCount())
          && isIntegerInRange(meta.sizeBytes, 1, meta.chunkCount * getChunkLength())
          && meta.digest is string
          && meta.digest.matches('[0-9a-f]{64}')
          && hasChunk(meta.chunkCount - 1);
      }

      allow read, delete: if isOwner(uid);
      allow create: if isOwner(uid) && isValidMeta(request.resource.data);

      match /chunks/{chunkId} {
        function isValidChunk(chunk) {
          return hasExactFields(chunk, ['ownerUid', 'index', 'data'])
            && backupId.matches('[0-9]{1,16}')
            && chunk.ownerUid == uid
            && isIntegerInRange(chunk.index, 0, getMaxChunkCount() - 1)
            && chunkId == string(chunk.index)
            && chunk.data is string
            && isIntegerInRange(chunk.data.size(), 1, getChunkLength());
        }

        allow read: if isOwner(uid);
        allow create: if isOwner(uid) && isValidChunk(request.resource.data) && !isFinished();
        // A request that timed out can still arrive, before or after its retry.
        allow update: if isOwner(uid) && request.resource.data == resource.data;
        allow delete: if isOwner(uid) && !isFinished();
      }
    }

    // An unfinished upload has no meta document to list, so account deletion queries its chunks.
    match /{parentPath=**}/chunks/{chunkId} {
      allow list: if isOwner(resource.data.ownerUid);
    }
  }
}
