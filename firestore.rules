rules_version = '2';

// A driver writes only their own documents, and dispatch only reads its own organization.
// Whatever has no `allow` here belongs to the server. docs/data.md describes each collection.
//
// Reading a missing field, claim or document is an error, and an error refuses the request. So a
// field that is checked is also required, and a request with no user fails at its first claim.
// The limits repeat src/domain/limits.ts; the rules tests hold the two together.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function inOrganization(orgId) {
      return request.auth.token.orgId == orgId;
    }

    function isDriver(driverId) {
      return request.auth.token.role == 'driver'
        && request.auth.uid == driverId;
    }

    // A disabled account's token lasts up to an hour, so its document has the last word.
    function isOnStaff(account) {
      return account.active == true
        && inOrganization(account.orgId);
    }

    function isActiveDriver(driverId) {
      return isDriver(driverId)
        && isOnStaff(get(/databases/$(database)/documents/drivers/$(driverId)).data);
    }

    function isAssignedDriver() {
      return inOrganization(resource.data.orgId)
        && isActiveDriver(resource.data.driverId);
    }

    function isDispatchOf(orgId) {
      return request.auth.token.role == 'dispatch'
        && inOrganization(orgId)
        && isOnStaff(get(/databases/$(database)/documents/dispatchers/$(request.auth.uid)).data);
    }

    // Values

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isSha256(value) {
      return value.matches('[0-9a-f]{64}');
    }

    // `size()` counts UTF-16 code units, as the forms do.
    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }

    function isTextOrNull(value, max) {
      return value == null || isText(value, 1, max);
    }

    function isList(value, min, max) {
      return value is list && value.size() >= min && value.size() <= max;
    }

    function isInt(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isDegrees(value, limit) {
      return value >= -limit && value <= limit;
    }

    function pinsContent(file) {
      return isInt(file.bytes, 1, 2999999) && isSha256(file.sha256);
    }

    // Writes

    // An active driver writes a document in their own name, with no fields but these.
    function writesOwn(driverId, fields) {
      let data = request.resource.data;
      return isActiveDriver(driverId)
        && data.driverId == driverId
        && inOrganization(data.orgId)
        && data.keys().hasOnly(fields.concat(['orgId', 'driverId']));
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Work saved offline must arrive even if dispatch has since taken the stop away.
    function hasHeld(stopId) {
      return request.auth.uid in get(/databases/$(database)/documents/stops/$(stopId)).data.holders;
    }

    function consentOf(driverId) {
      return /databases/$(database)/documents/consents/$(driverId);
    }

    // Consent may travel in the same batch as the first pings.
    function consentAfterWrite(driverId) {
      return getAfter(consentOf(driverId)).data;
    }

    match /organizations/{orgId} {
      allow get: if isDispatchOf(orgId)
        || (inOrganization(orgId) && isActiveDriver(request.auth.uid));

      match /audit/{entryId} {
        allow read: if isDispatchOf(orgId);
      }
    }

    match /reviews/{reviewId} {
      allow read: if isDispatchOf(resource.data.orgId);
    }

    // With its progress, the phone writes back the epoch that it saw. After a reopen or a
    // reassignment that differs from the stored one, and the write is refused.

    match /routes/{routeId} {
      function startsTrip(before, after) {
        return changesOnly(['status', 'startedAt', 'epoch', 'updatedAt'])
          && after.epoch == before.epoch
          && before.status == 'assigned'
          && after.status == 'in_progress'
          && after.startedAt is timestamp
          && after.updatedAt == request.time;
      }

      allow read: if isDispatchOf(resource.data.orgId) || isAssignedDriver();
      allow update: if isAssignedDriver() && startsTrip(resource.data, request.resource.data);
    }

    match /stops/{stopId} {
      // Steps taken offline are merged into one write, so any later status may follow.
      function statusesAfter(status) {
        return {
          'pending': ['en_route', 'arrived', 'completed', 'failed'],
          'en_route': ['arrived', 'completed', 'failed'],
          'arrived': ['completed', 'failed']
        }.get(status, []);
      }

      function isProven(stop) {
        let completion = getAfter(
          /databases/$(database)/documents/drivers/$(request.auth.uid)/completions/$(stop.completionId)
        ).data;
        return isId(stop.completionId) && completion.stopId == stopId && completion.epoch == stop.epoch;
      }

      function isExplained(stop) {
        return stop.failReason in ['not_home', 'refused', 'wrong_address', 'equipment_issue', 'other']
          && isTextOrNull(stop.failNote, 1000)
          && (stop.failReason != 'other' || stop.failNote != null);
      }

      function fitsStatus(stop) {
        return (stop.status == 'en_route' ? stop.arrivedAt == null : stop.arrivedAt is timestamp)
          && (stop.status in ['completed', 'failed']
            ? stop.completedAt is timestamp
            : stop.completedAt == null)
          && (stop.status == 'completed' ? isProven(stop) : stop.completionId == null)
          && (stop.status == 'failed'
            ? isExplained(stop)
            : stop.failReason == null && stop.failNote == null);
      }

      function movesForward(before, after) {
        return changesOnly([
            'status', 'arrivedAt', 'completedAt', 'completionId', 'failReason', 'failNote',
            'epoch', 'updatedAt'
          ])
          && after.epoch == before.epoch
          && after.status in statusesAfter(before.status)
          && (before.arrivedAt == null || after.arrivedAt == before.arrivedAt)
          && after.updatedAt == request.time
          && fitsStatus(after);
      }

      allow read: if isDispatchOf(resource.data.orgId) || isAssignedDriver();
      allow update: if isAssignedDriver() && movesForward(resource.data, request.resource.data);
    }

    // No phone times are compared: a clock can jump, and "off" must always be accepted.
    match /consents/{driverId} {
      function isConsent(consent) {
        return writesOwn(driverId, ['enabled', 'periodId', 'consentedAt', 'lastChangedAt', 'receivedAt'])
          && consent.enabled is bool
          && isId(consent.periodId)
          && consent.consentedAt is timestamp
          && consent.lastChangedAt is timestamp
          && consent.receivedAt == request.time;
      }

      allow read: if isActiveDriver(driverId) || isDispatchOf(resource.data.orgId);
      allow create, update: if isConsent(request.resource.data);
    }

    match /positions/{driverId} {
      function isPing(ping) {
        return ping.keys().hasOnly(['routeId', 'lat', 'lng', 'accuracyM', 'speedMps', 'recordedAt'])
          && (ping.routeId == null || isId(ping.routeId))
          && isDegrees(ping.lat, 90)
          && isDegrees(ping.lng, 180)
          && ping.accuracyM >= 0
          && (ping.speedMps == null || ping.speedMps >= 0)
          && ping.recordedAt is int;
      }

      function isPosition(position) {
        return writesOwn(driverId, ['ping', 'expiresAt', 'receivedAt'])
          && position.expiresAt is timestamp
          && position.receivedAt == request.time
          && (position.ping == null
            || (isPing(position.ping) && consentAfterWrite(driverId).enabled == true));
      }

      // No `list`: a query cannot check each driver's consent.
      allow get: if isActiveDriver(driverId)
        || (isDispatchOf(resource.data.orgId) && get(consentOf(driverId)).data.enabled == true);
      allow create, update: if isPosition(request.resource.data);
    }

    // The owner is known from the path, so asking for a missing document is not refused.
    match /drivers/{driverId} {
      // Even when inactive: this is how a phone learns that it is.
      allow read: if isDriver(driverId) || isDispatchOf(resource.data.orgId);

      match /receipts/{actionId} {
        function isReceipt(receipt) {
          return writesOwn(driverId, ['type', 'receivedAt'])
            && isId(actionId)
            && receipt.type in [
              'route_start', 'stop_status', 'note', 'media', 'completion', 'message',
              'message_edit', 'read_marker', 'consent', 'ping_batch'
            ]
            && receipt.receivedAt == request.time;
        }

        allow get: if isActiveDriver(driverId);
        allow create: if isReceipt(request.resource.data);
      }

      match /notes/{noteId} {
        function isNote(note) {
          return writesOwn(driverId, ['stopId', 'text', 'deleted', 'createdAt', 'updatedAt', 'receivedAt'])
            && isId(noteId)
            && isText(note.text, 0, 1000)
            && note.deleted is bool
            && note.createdAt is timestamp
            && note.updatedAt is timestamp
            && note.receivedAt == request.time
            && hasHeld(note.stopId);
        }

        allow read: if isActiveDriver(driverId);
        allow create: if isNote(request.resource.data);
        allow update: if isNote(request.resource.data)
          && changesOnly(['text', 'deleted', 'updatedAt', 'receivedAt'])
          && request.resource.data.updatedAt >= resource.data.updatedAt;
      }

      // Rules have no loops and stop at 1,000 expressions, so a list is checked only for its
      // length. The server checks every entry, and the hashes, when it reviews the completion.
      match /completions/{completionId} {
        function isSigner(signer) {
          return signer.keys().hasOnly(['name', 'role', 'relationship', 'reason'])
            && isText(signer.name, 2, 80)
            && signer.role in ['patient', 'family', 'caregiver', 'other']
            && isTextOrNull(signer.relationship, 200)
            && isTextOrNull(signer.reason, 200);
        }

        function isSignedRecord(record) {
          return record.keys().hasOnly([
              'organizationName', 'driverName', 'orderRef', 'recipientName', 'address', 'taskType',
              'items', 'instruction', 'signer', 'language', 'statement', 'localDate', 'timeZone',
              'signedAt'
            ])
            && isText(record.organizationName, 1, 200)
            && isText(record.driverName, 1, 200)
            && isText(record.orderRef, 1, 80)
            && isText(record.recipientName, 1, 200)
            && isText(record.address, 1, 300)
            && record.taskType in ['delivery', 'fitting', 'pickup']
            && isList(record.items, 1, 100)
            && isList(record.instruction, 0, 20)
            && isSigner(record.signer)
            && record.language in ['en', 'es']
            && isText(record.statement, 1, 1000)
            && record.localDate.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
            && isText(record.timeZone, 1, 200)
            && record.signedAt is int;
        }

        function isSignature(file) {
          return file.keys().hasOnly(['id', 'bytes', 'sha256']) && isId(file.id) && pinsContent(file);
        }

        function isCompletion(completion) {
          return writesOwn(driverId, [
              'stopId', 'routeId', 'epoch', 'record', 'signature', 'photos', 'note', 'capturedAt',
              'lat', 'lng', 'sha256', 'sentAt', 'receivedAt'
            ])
            && isId(completionId)
            && isId(completion.routeId)
            && completion.epoch is int
            && completion.epoch >= 0
            && isSignedRecord(completion.record)
            && isSignature(completion.signature)
            && isList(completion.photos, 0, 10)
            && isTextOrNull(completion.note, 1000)
            && completion.capturedAt is timestamp
            && (completion.lat == null || isDegrees(completion.lat, 90))
            && (completion.lng == null || isDegrees(completion.lng, 180))
            && isSha256(completion.sha256)
            && completion.sentAt is timestamp
            && completion.receivedAt == request.time
            && hasHeld(completion.stopId);
        }

        allow read: if isActiveDriver(driverId);
        allow create: if isCompletion(request.resource.data);
      }

      match /media/{mediaId} {
        function isManifest(manifest) {
          return writesOwn(driverId, ['stopId', 'kind', 'bytes', 'sha256', 'chunks', 'receivedAt'])
            && isId(mediaId)
            && manifest.kind in ['signature', 'photo']
            && pinsContent(manifest)
            && isInt(manifest.chunks, 1, 64)
            && manifest.receivedAt == request.time
            && hasHeld(manifest.stopId);
        }

        allow read: if isActiveDriver(driverId) || isDispatchOf(resource.data.orgId);
        allow create: if isManifest(request.resource.data);

        // Named 0 to 63.
        match /chunks/{index} {
          function isChunk(chunk) {
            return writesOwn(driverId, ['stopId', 'data'])
              && isId(mediaId)
              && index.matches('[1-5]?[0-9]|6[0-3]')
              && chunk.data is bytes
              && isInt(chunk.data.size(), 1, 512 * 1024)
              && hasHeld(chunk.stopId);
          }

          allow read: if isActiveDriver(driverId) || isDispatchOf(resource.data.orgId);
          allow create: if isChunk(request.resource.data);
        }
      }

      match /threads/{threadId} {
        allow read: if isActiveDriver(driverId);
      }

      match /messages/{messageId} {
        function hasContent(message) {
          return isText(message.text, 1, 2000)
            && (message.translatedTo == null
              ? message.originalText == null && message.translationDisclosed == false
              : isText(message.translatedTo, 2, 12)
                && isText(message.originalText, 1, 2000)
                && message.translationDisclosed == true)
            && message.changedAt == request.time;
        }

        // One that was edited while it was queued arrives with its `editedAt`.
        function isNewMessage(message) {
          return writesOwn(driverId, [
              'threadId', 'senderId', 'senderRole', 'text', 'originalText', 'translatedTo',
              'translationDisclosed', 'createdAt', 'editedAt', 'receivedAt', 'changedAt'
            ])
            && isId(messageId)
            && message.senderId == driverId
            && message.senderRole == 'driver'
            && hasContent(message)
            && message.createdAt is timestamp
            && (message.editedAt == null || message.editedAt is timestamp)
            && message.receivedAt == request.time
            && exists(/databases/$(database)/documents/drivers/$(driverId)/threads/$(message.threadId));
        }

        // Dispatch's messages to this driver are in this collection too. Of two phones' edits, the
        // later wins whichever arrives first.
        function editsOwnMessage(before, after) {
          return isActiveDriver(driverId)
            && before.senderId == driverId
            && changesOnly([
              'text', 'originalText', 'translatedTo', 'translationDisclosed', 'editedAt', 'changedAt'
            ])
            && hasContent(after)
            && after.editedAt is timestamp
            && (before.editedAt == null || after.editedAt > before.editedAt);
        }

        allow read: if isActiveDriver(driverId);
        allow create: if isNewMessage(request.resource.data);
        allow update: if editsOwnMessage(resource.data, request.resource.data);
      }

      match /readMarkers/{threadId} {
        function isReadMarker(marker) {
          return writesOwn(driverId, ['readAt']) && isId(threadId) && marker.readAt is timestamp;
        }

        allow read: if isActiveDriver(driverId) || isDispatchOf(resource.data.orgId);
        allow create: if isReadMarker(request.resource.data);
        allow update: if isReadMarker(request.resource.data)
          && request.resource.data.readAt >= resource.data.readAt;
      }

      // Written with each change of consent. A period cannot reopen, so a late "on" cannot undo
      // its "off".
      match /sharingPeriods/{periodId} {
        function isSharingPeriod(period) {
          return writesOwn(driverId, ['startedAt', 'endedAt', 'receivedAt'])
            && isId(periodId)
            && period.startedAt is timestamp
            && (period.endedAt == null || period.endedAt is timestamp)
            && period.receivedAt == request.time;
        }

        allow read: if isActiveDriver(driverId) || isDispatchOf(resource.data.orgId);
        allow create: if isSharingPeriod(request.resource.data);
        allow update: if isSharingPeriod(request.resource.data)
          && request.resource.data.endedAt != null;
      }

      match /pingBatches/{batchId} {
        function isPingBatch(batch) {
          return writesOwn(driverId, ['periodId', 'pings', 'expiresAt', 'receivedAt'])
            && isId(batchId)
            && isList(batch.pings, 1, 20)
            && batch.expiresAt is timestamp
            && batch.receivedAt == request.time
            && consentAfterWrite(driverId).enabled == true
            && consentAfterWrite(driverId).periodId == batch.periodId;
        }

        allow read: if isActiveDriver(driverId) || isDispatchOf(resource.data.orgId);
        allow create: if isPingBatch(request.resource.data);
      }
    }

    // Dispatch reads these under one driver, or across all of them as a collection group.

    match /{driver=**}/threads/{threadId} {
      allow read: if isDispatchOf(resource.data.orgId);
    }

    match /{driver=**}/messages/{messageId} {
      allow read: if isDispatchOf(resource.data.orgId);
    }

    match /{driver=**}/notes/{noteId} {
      allow read: if isDispatchOf(resource.data.orgId);
    }

    match /{driver=**}/completions/{completionId} {
      allow read: if isDispatchOf(resource.data.orgId);
    }
  }
}
