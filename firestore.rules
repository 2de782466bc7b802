// A client writes only documents that it owns: its operation batches and media chunks. Roles, the
// plan, records and history are written by the functions. Whatever no rule allows is denied.
// The numeric limits are those of src/domain/familyLimits.js.

rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents/workspaces/{workspaceId} {
    // Only verifyCode issues custom tokens.
    function isSignedIn() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function hasRole(roles) {
      let member = /databases/$(database)/documents/workspaces/$(workspaceId)/members/$(request.auth.uid);
      return exists(member) && get(member).data.status == 'active' && get(member).data.role in roles;
    }

    function isActiveMember() {
      return isSignedIn() && hasRole(['admin', 'editor', 'viewer']);
    }

    function isWorkspaceWritable() {
      let workspace = get(/databases/$(database)/documents/workspaces/$(workspaceId)).data;
      return workspace.is_ready
        && workspace.plan_expires_at != null
        && request.time < workspace.plan_expires_at;
    }

    function canCreateAs(ownerId) {
      return isUser(ownerId) && hasRole(['admin', 'editor']) && isWorkspaceWritable();
    }

    // A client that lost an acknowledgement writes the same document again, whatever its role now.
    function isReplayBy(ownerId) {
      return isUser(ownerId) && request.resource.data == resource.data;
    }

    function isUuid(text) {
      return text.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isValidBatch(batchId, batch) {
      return isUuid(batchId)
        && batch.keys().hasOnly(['author_id', 'operations_json'])
        && batch.operations_json is string
        && batch.operations_json.toUtf8().size() <= 256 * 1024 + 2;
    }

    function isValidChunk(chunkId, chunk) {
      let keyParts = chunk.key.split('_');
      return chunk.keys().hasOnly(['uploader_id', 'key', 'index', 'chunk_count', 'segments'])
        && keyParts.size() == 2 && keyParts[0] == chunk.uploader_id && isUuid(keyParts[1])
        && chunk.chunk_count is int && chunk.chunk_count <= 40
        && chunk.index is int && chunk.index >= 0 && chunk.index < chunk.chunk_count
        && chunkId == chunk.key + '_' + string(chunk.index)
        && chunk.segments is list && chunk.segments.size() <= 16;
    }

    allow get: if isActiveMember();

    match /members/{memberId} {
      // A removed member learns of the removal from their own document.
      allow get: if isUser(memberId);
      allow read: if isActiveMember();
    }

    match /records/{recordKey} {
      allow read: if isActiveMember();
    }

    match /audit_entries/{entryId} {
      allow read: if isActiveMember();
    }

    match /operation_batches/{batchId} {
      allow get: if isUser(resource.data.author_id);
      allow create: if canCreateAs(request.resource.data.author_id)
        && isValidBatch(batchId, request.resource.data);
      allow update: if isReplayBy(resource.data.author_id);
    }

    match /operation_results/{batchId} {
      allow get: if isUser(resource.data.author_id);
    }

    match /media_chunks/{chunkId} {
      allow read: if isActiveMember();
      allow create: if canCreateAs(request.resource.data.uploader_id)
        && isValidChunk(chunkId, request.resource.data);
      allow update: if isReplayBy(resource.data.uploader_id);
    }
  }
}
