rules_version = '2';

// Only a document's owner can write it. A user owns their profile, preferences, device tokens, read
// markers and snoozes. A business owns everything else, and only the server writes for it.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSessionRevoked() {
      let path = /databases/$(database)/documents/sessionRevocations/$(request.auth.uid);
      return exists(path)
        && request.auth.token.auth_time * 1000 < get(path).data.sessionsValidAfter.toMillis();
    }

    function isSignedIn() {
      return request.auth != null && !isSessionRevoked();
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getMembershipPath(businessId) {
      return /databases/$(database)/documents/memberships/$(businessId + '_' + request.auth.uid);
    }

    // Both ids may contain an underscore, so the document id alone does not identify the business.
    function isStaff(businessId) {
      return isSignedIn() && exists(getMembershipPath(businessId))
        && get(getMembershipPath(businessId)).data.businessId == businessId;
    }

    function isOwner(businessId) {
      return isStaff(businessId) && get(getMembershipPath(businessId)).data.role == 'owner';
    }

    function getUserIdSuffix(documentId) {
      return documentId.replace('^.*_', '');
    }

    function canReadConversation(conversation) {
      return isStaff(conversation.businessId)
        && (conversation.kind in ['member', 'sms'] || request.auth.uid in conversation.participantIds);
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function hasOnlyFields(data, documentId, fields) {
      return data.keys().hasOnly(fields.concat(['id', 'createdAt', 'updatedAt']))
        && data.get('id', documentId) == documentId
        && data.get('createdAt', request.time) is timestamp
        && data.get('updatedAt', request.time) is timestamp;
    }

    // The stored and the new version both name the caller, so `userId` is immutable.
    function isOwnWrite() {
      return isUser(request.resource.data.userId)
        && (resource == null || isUser(resource.data.userId));
    }

    match /{collection}/{documentId} {
      function isBusinessRecord() {
        return collection in [
          'activities', 'blockedSenders', 'businesses', 'carts', 'creditNotes', 'deals',
          'emailMessages', 'emailThreads', 'events', 'invoices', 'members', 'orders', 'orderTotals',
          'savedReplies', 'tasks', 'ticketMessages', 'tickets'
        ];
      }

      function isOwnDocument() {
        return collection in ['deviceTokens', 'notificationPrefs', 'readMarkers', 'snoozes'];
      }

      function isRestrictedRecord() {
        return collection in ['aiRuns', 'attachments', 'conversations', 'invites', 'messages'];
      }

      allow read: if isBusinessRecord() && isStaff(resource.data.businessId);
      allow read, delete: if isOwnDocument() && isUser(resource.data.userId);

      // Lets the app tell a deleted record from a forbidden one.
      allow get: if isSignedIn() && resource == null && (isBusinessRecord() || isRestrictedRecord());
      // These ids can be guessed, so only their user learns that the document is missing.
      allow get: if isOwnDocument() && resource == null && isUser(getUserIdSuffix(documentId));
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId) || isStaff(resource.data.businessId);
      allow get: if resource == null
        && (isUser(getUserIdSuffix(membershipId)) || isStaff(membershipId.replace('_[^_]*$', '')));
    }

    match /invites/{inviteId} {
      allow read: if isOwner(resource.data.businessId);
      allow read: if isSignedIn() && request.auth.token.get('email_verified', false)
        && request.auth.token.email.lower() == resource.data.email;
    }

    match /connections/{connectionId} {
      allow read: if isOwner(resource.data.businessId);
    }

    match /conversations/{conversationId} {
      allow read: if canReadConversation(resource.data);
    }

    match /messages/{messageId} {
      allow read: if isStaff(resource.data.businessId) && canReadParent(
        get(/databases/$(database)/documents/conversations/$(resource.data.conversationId)).data
      );

      function canReadParent(conversation) {
        return conversation.businessId == resource.data.businessId
          && canReadConversation(conversation);
      }
    }

    // No `list`: for a query, `get('readerIds', null)` gives its default whatever is stored.
    match /attachments/{attachmentId} {
      allow get: if isStaff(resource.data.businessId)
        && (resource.data.get('readerIds', null) == null || request.auth.uid in resource.data.readerIds);
    }

    match /aiRuns/{aiRunId} {
      allow read: if isUser(resource.data.userId) && isStaff(resource.data.businessId);
    }

    match /failures/{failureId} {
      allow read: if isUser(resource.data.userId) && isStaff(resource.data.businessId);
    }

    match /users/{userId} {
      function isValidProfile(profile) {
        let storedBusinessIds = resource == null ? [] : resource.data.get('businessIds', []);
        return hasOnlyFields(profile, userId, ['email', 'displayName', 'businessIds'])
          && profile.email == request.auth.token.email.lower()
          && isText(profile.displayName, 254)
          && profile.get('businessIds', []) == storedBusinessIds;
      }

      allow get: if isUser(userId);
      allow create, update: if isUser(userId) && isValidProfile(request.resource.data);
    }

    match /notificationPrefs/{prefId} {
      function isTimeOfDay(value) {
        return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
      }

      function isValidQuietHours(hours) {
        return hours == null || (hours.keys().hasOnly(['from', 'to', 'timeZone'])
          && isTimeOfDay(hours.from) && isTimeOfDay(hours.to) && isText(hours.timeZone, 64));
      }

      function isValidPref(pref) {
        return prefId == pref.businessId + '_' + pref.userId
          && hasOnlyFields(pref, prefId, [
            'businessId', 'userId', 'chat', 'newTicket', 'customerReply', 'paidOrder',
            'taskAssigned', 'deliveryFailure', 'quietHours'
          ])
          && pref.get('chat', true) is bool
          && pref.get('newTicket', true) is bool
          && pref.get('customerReply', true) is bool
          && pref.get('paidOrder', true) is bool
          && pref.get('taskAssigned', true) is bool
          && pref.get('deliveryFailure', true) is bool
          && isValidQuietHours(pref.get('quietHours', null))
          && isStaff(pref.businessId);
      }

      allow create, update: if isOwnWrite() && isValidPref(request.resource.data);
    }

    match /deviceTokens/{tokenId} {
      function isValidToken(deviceToken) {
        return hasOnlyFields(deviceToken, tokenId, ['userId', 'token', 'platform'])
          && isText(deviceToken.token, 1000)
          && deviceToken.platform in ['android', 'ios'];
      }

      allow create, update: if isOwnWrite() && isValidToken(request.resource.data);
    }

    match /readMarkers/{markerId} {
      function isValidMarker(marker) {
        return markerId == marker.conversationId + '_' + marker.userId
          && hasOnlyFields(marker, markerId, ['businessId', 'userId', 'conversationId', 'readCount'])
          && marker.readCount is int && marker.readCount >= 0
          && isStaff(marker.businessId);
      }

      allow create, update: if isOwnWrite() && isValidMarker(request.resource.data);
    }

    match /snoozes/{snoozeId} {
      function isValidSnooze(snooze) {
        return snoozeId == snooze.refId + '_' + snooze.userId
          && hasOnlyFields(snooze, snoozeId, [
            'businessId', 'userId', 'refId', 'refKind', 'expiresAt', 'customerMessageAt',
            'assignedAt', 'wasUrgent'
          ])
          && (snooze.get('refKind', null) == null || isText(snooze.refKind, 20))
          && (snooze.get('assignedAt', null) == null || snooze.assignedAt is timestamp)
          && snooze.get('wasUrgent', false) is bool
          && snooze.expiresAt is timestamp
          && (snooze.customerMessageAt == null || snooze.customerMessageAt is timestamp)
          && isStaff(snooze.businessId);
      }

      allow create, update: if isOwnWrite() && isValidSnooze(request.resource.data);
    }
  }
}
