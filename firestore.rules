rules_version = '2';

// Whatever is not allowed here is denied. Only Cloud Functions write accounts, roles, quotas,
// contacts, challenges, backups and new invites. docs/reference/server.md has the table of paths.
service cloud.firestore {
  match /databases/{database}/documents {
    function getAccount(fingerprint) {
      return get(/databases/$(database)/documents/accounts/$(fingerprint)).data;
    }

    // The caller's own fingerprint on a phone, and the linked phone's on a desktop.
    function getCallerOwnerId() {
      return getAccount(request.auth.uid).ownerId;
    }

    function isActiveInstallation(account) {
      return account.isActive
        && account.installationId == request.auth.token.get('installationId', null);
    }

    // False for a signed-out client, a replaced phone and an unlinked desktop.
    function hasActiveAccount() {
      return request.auth != null && isActiveInstallation(getAccount(request.auth.uid));
    }

    function isActiveCaller(fingerprint) {
      return request.auth != null && request.auth.uid == fingerprint && hasActiveAccount();
    }

    function hasContact(ownerId, otherOwnerId) {
      return exists(/databases/$(database)/documents/accounts/$(ownerId)/contacts/$(otherOwnerId));
    }

    function hasExactFields(data, fieldNames) {
      return data.keys().toSet() == fieldNames.toSet();
    }

    function isBoundedString(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    match /accounts/{fingerprint} {
      // A replaced installation can still read this document, to learn that it was replaced.
      allow get: if request.auth != null && request.auth.uid == fingerprint;
    }

    match /invites/{inviteId} {
      allow get: if isActiveCaller(resource.data.inviterId);
      allow update: if isActiveCaller(resource.data.inviterId)
        && resource.data.state == 'open'
        && request.resource.data.state == 'revoked'
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['state']);
    }

    function isActivePhone(fingerprint) {
      return isActiveCaller(fingerprint) && getAccount(fingerprint).role == 'phone';
    }

    // The storage quota. A counter only ever increases by one, up to a limit that the server writes.
    match /blobs/{ownerId}/uploadCounters/{counterId} {
      // The default equals INITIAL_UPLOAD_LIMIT in src/models/quota.ts.
      function getUploadLimit(blobPath) {
        let fieldName = blobPath.matches('backup/.*') ? 'backupUploadLimits' : 'uploadLimits';
        return getAccount(ownerId).get([fieldName, counterId], 100);
      }

      function isValidIncrement(data) {
        return hasExactFields(data, ['count', 'blobPath', 'updatedAt'])
          && data.count == (resource == null ? 1 : resource.data.count + 1)
          && isBoundedString(data.blobPath, 128)
          && data.count <= getUploadLimit(data.blobPath)
          && data.updatedAt == request.time;
      }

      allow create, update: if isActivePhone(ownerId)
        && counterId.matches('[0-9]')
        && isValidIncrement(request.resource.data);
    }

    // True if this commit increments the counter of the key's last digit, and names this blob there.
    function isCountedUpload(ownerId, area, blobKey) {
      let counterId = blobKey[blobKey.size() - 1];
      let counter = getAfter(/databases/$(database)/documents/blobs/$(ownerId)/uploadCounters/$(counterId)).data;
      return counter.blobPath == area + '/' + blobKey && counter.updatedAt == request.time;
    }

    // The limit is the base64 length of MAX_BLOB_SIZE_BYTES in src/platform/BlobStore.ts.
    function canUploadBlob(ownerId, area, blobKey) {
      let data = request.resource.data;
      return blobKey.matches('[A-Za-z0-9_-]{1,100}')
        && hasExactFields(data, ['ciphertext', 'createdAt'])
        && isBoundedString(data.ciphertext, 90112)
        && data.createdAt == request.time
        && isActivePhone(ownerId)
        && isCountedUpload(ownerId, area, blobKey);
    }

    match /blobs/{ownerId}/attachments/{blobKey} {
      // No list: a contact needs the random key, which travels inside an encrypted message.
      allow get: if hasActiveAccount() && hasContact(ownerId, request.auth.uid);
      allow create, update: if canUploadBlob(ownerId, 'attachments', blobKey);
      allow delete: if isActivePhone(ownerId);
    }

    match /blobs/{ownerId}/backup/{blobKey} {
      // A token from openBackup. It is valid until the backup is committed again or deleted.
      function hasRestoreToken() {
        let backup = get(/databases/$(database)/documents/backups/$(request.auth.token.codeHash)).data;
        return backup.ownerId == ownerId && backup.manifest.id == request.auth.token.manifestId;
      }

      allow get: if request.auth != null && 'codeHash' in request.auth.token && hasRestoreToken();
      allow create, update: if canUploadBlob(ownerId, 'backup', blobKey);
      allow get, delete: if isActivePhone(ownerId);
    }

    match /inboxes/{recipientId}/envelopes/{envelopeId} {
      // The same constraints as envelopeSchema in src/models/envelope.ts.
      function isValidEnvelope(data) {
        return hasExactFields(data, ['to', 'from', 'id', 'ts', 'ct'])
          && data.to == recipientId
          && data.id == envelopeId
          && data.id.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}')
          && data.ts is int && data.ts >= 0 && data.ts <= 9007199254740991
          && isBoundedString(data.ct, 131072);
      }

      function canReceiveFrom(recipient, senderOwnerId) {
        return recipient.isActive
          && (recipient.ownerId == senderOwnerId || hasContact(recipient.ownerId, senderOwnerId));
      }

      function canSendEnvelope(data) {
        return isValidEnvelope(data)
          && isActiveCaller(data.from)
          && !(recipientId in getAccount(data.from).get('suspendedRecipientIds', []))
          && canReceiveFrom(getAccount(recipientId), getCallerOwnerId());
      }

      allow read, delete: if isActiveCaller(recipientId);
      allow create: if canSendEnvelope(request.resource.data);
      // A retry after a lost acknowledgement repeats the identical write.
      allow update: if request.resource.data == resource.data && canSendEnvelope(resource.data);
    }

    match /calls/{callId} {
      function isParticipant(call, ownerId) {
        return ownerId in [call.callerOwnerId, call.calleeOwnerId];
      }

      function canCreateCall(data) {
        return hasExactFields(data, ['callerDeviceId', 'callerOwnerId', 'calleeOwnerId', 'createdAt'])
          && data.createdAt == request.time
          && isActiveCaller(data.callerDeviceId)
          && data.callerOwnerId == getCallerOwnerId()
          && hasContact(data.calleeOwnerId, data.callerOwnerId);
      }

      allow get: if hasActiveAccount() && isParticipant(resource.data, getCallerOwnerId());
      allow create: if canCreateCall(request.resource.data);
      allow update: if isRepeatedWrite() && canCreateCall(request.resource.data);
      allow delete: if resource == null
        ? hasActiveAccount()
        : isActiveCaller(resource.data.callerDeviceId);

      // The SDK sends a write again after a lost acknowledgement, with a new server timestamp.
      function isRepeatedWrite() {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(['createdAt']);
      }

      match /signals/{signalId} {
        // The limit equals MAX_SIGNAL_CIPHERTEXT_LENGTH in src/models/callSignal.ts.
        function canSendSignal(data) {
          let call = get(/databases/$(database)/documents/calls/$(callId)).data;
          return hasExactFields(data, ['from', 'to', 'ct', 'createdAt'])
            && data.createdAt == request.time
            && isBoundedString(data.ct, 32768)
            && data.to.matches('[0-9a-f]{64}')
            && isActiveCaller(data.from)
            && isParticipant(call, getCallerOwnerId());
        }

        allow read: if isActiveCaller(resource.data.to);
        allow create: if canSendSignal(request.resource.data);
        allow update: if isRepeatedWrite() && canSendSignal(request.resource.data);
        allow delete: if resource == null ? hasActiveAccount() : isActiveCaller(resource.data.from);
      }
    }
  }
}
