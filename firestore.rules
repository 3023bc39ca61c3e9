rules_version = '2';

// Whatever is not matched here is denied, and is reachable only through Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // A token stays valid for up to an hour, so status and role come from the live document.
    function isOwner(userId) {
      return isCaller(userId) && getUser(userId).status != 'deleted';
    }

    function isApproved() {
      return request.auth != null && getUser(request.auth.uid).status == 'approved';
    }

    function isAdmin() {
      return isApproved()
        && request.auth.token.get('role', null) == 'admin'
        && getUser(request.auth.uid).role == 'admin';
    }

    function hasBlocked(blockerId, blockedId) {
      return exists(/databases/$(database)/documents/blocks/$(blockerId + '_' + blockedId));
    }

    function canSeeMember(memberId) {
      return isApproved()
        && getUser(memberId).status == 'approved'
        && !hasBlocked(request.auth.uid, memberId)
        && !hasBlocked(memberId, request.auth.uid);
    }

    match /users/{userId} {
      allow read: if isCaller(userId) || isAdmin();

      match /settings/notifications {
        function isValidSettings(settings) {
          return settings.keys().hasOnly(['connections', 'messages', 'comments'])
            && settings.values().hasOnly([true, false]);
        }

        allow read: if isOwner(userId);
        allow create, update: if isOwner(userId) && isValidSettings(request.resource.data);
      }

      match /savedPosts/{postId} {
        allow read, delete: if isOwner(userId);
        allow create, update: if isCaller(userId)
          && isApproved()
          && postId.matches('[A-Za-z0-9-]{1,64}')
          && request.resource.data == { 'savedAt': request.time };
      }
    }

    match /trips/{tripId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /pointEntries/{entryId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /activitySignals/{userId} {
      allow read: if isOwner(userId);
    }

    match /blocks/{blockId} {
      allow read: if isOwner(resource.data.blockerId);
    }

    match /feedback/{feedbackId} {
      allow read: if isAdmin() || isOwner(resource.data.userId);
    }

    // A report names its reporter, so it is hidden from the admin whom it is about.
    match /reports/{reportId} {
      allow read: if isAdmin() && resource.data.reportedId != request.auth.uid;
    }

    match /idChecks/{idCheckId} {
      allow read: if isAdmin();
    }

    match /adminActions/{actionId} {
      allow read: if isAdmin();
    }

    // No list access: filtering a feed on the client would reveal who blocked the reader.
    match /posts/{postId} {
      allow get: if canSeeMember(resource.data.authorId);
    }

    // The state of an unavailable connection would tell a block from a suspension.
    match /connections/{pairId} {
      allow read: if isApproved()
        && request.auth.uid in resource.data.memberIds
        && resource.data.isAvailable == true;
    }

    match /conversations/{pairId} {
      function isInPair() {
        return isApproved() && request.auth.uid in pairId.split('_');
      }

      function getState() {
        return get(/databases/$(database)/documents/conversations/$(pairId)).data.state;
      }

      function areBothApproved() {
        let memberIds = pairId.split('_');
        return getUser(memberIds[0]).status == 'approved'
          && getUser(memberIds[1]).status == 'approved';
      }

      allow read: if isApproved() && request.auth.uid in resource.data.memberIds;

      match /messages/{clientId} {
        function isValidMessage(message) {
          return message.keys().hasOnly(['senderId', 'body', 'imageKey', 'postId', 'sentAt'])
            && message.senderId == request.auth.uid
            && message.sentAt == request.time
            && message.body is string
            && message.body.size() <= 2000
            && (message.imageKey == null
              || message.imageKey.matches('chat/' + request.auth.uid + '/[A-Za-z0-9-]{20,64}'))
            && (message.postId == null || message.postId.matches('[A-Za-z0-9-]{1,64}'))
            && (message.body.trim() != '' || message.imageKey != null || message.postId != null);
        }

        allow read: if isInPair();
        allow create: if isInPair()
          && getState() == 'open'
          && areBothApproved()
          && clientId.matches('[A-Za-z0-9-]{1,64}')
          && isValidMessage(request.resource.data);
      }

      match /receipts/{userId} {
        function isMonotonic(field) {
          let epoch = timestamp.value(0);
          let previous = resource == null ? epoch : resource.data.get(field, epoch);
          let next = request.resource.data.get(field, epoch);
          return next is timestamp && previous <= next && next <= request.time;
        }

        function hasValidSeenAt() {
          let previous = resource == null ? null : resource.data.get('seenAt', null);
          return request.resource.data.get('seenAt', null) in [previous, request.time];
        }

        allow read: if isInPair();
        allow create, update: if isCaller(userId)
          && isInPair()
          && getState() != 'unavailable'
          && request.resource.data.keys().hasOnly(['deliveredUpTo', 'seenUpTo', 'seenAt'])
          && isMonotonic('deliveredUpTo')
          && isMonotonic('seenUpTo')
          && hasValidSeenAt();
      }
    }
  }
}
