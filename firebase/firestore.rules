rules_version = '2';

// The field lists mirror `ownerFields` in functions/domain/collections.js. size() counts UTF-16
// code units, so each text limit here is twice the limit in characters that the app states.
// Every path that is not matched below is denied, including all top-level collections.
service cloud.firestore {
  match /databases/{database}/documents {
    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }
    function isInstant(value) {
      return value is string && value.matches('\\d{4}-\\d{2}-\\d{2}T\\d{2}:\\d{2}:\\d{2}\\.\\d{3}Z');
    }
    function isLocalDate(value) {
      return value is string && value.matches('\\d{4}-\\d{2}-\\d{2}');
    }
    function isLocalTime(value) {
      return value is string && value.matches('([01]\\d|2[0-3]):[0-5]\\d');
    }
    function isText(value, maxSize) {
      return value is string && value.size() <= maxSize;
    }
    function isOffset(value) {
      return value is number && value >= 0 && value <= 10801;
    }
    function isListOf(value, itemPattern, maxSize) {
      return value is list && value.size() <= maxSize
        && (value.size() == 0 || (value.join(',') + ',').matches('(' + itemPattern + ',)+'));
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid
          && request.auth.token.get('email_verified', false) == true;
      }
      function getChangedKeys() {
        return resource == null
          ? request.resource.data.keys().toSet()
          : request.resource.data.diff(resource.data).affectedKeys();
      }
      function isUnchanged(key) {
        return !(key in getChangedKeys());
      }
      function changesOnly(keys) {
        return getChangedKeys().hasOnly(keys.concat(['revision', 'serverUpdatedAt']));
      }
      // The user document must exist, so the unexpired token of a deleted account writes nothing.
      // A tombstone is final, so a deleted record never returns under its ID.
      function isOwnerWrite() {
        return isOwner()
          && exists(/databases/$(database)/documents/users/$(uid))
          && (resource == null || !('isDeleted' in resource.data))
          && request.resource.data.revision == (resource == null ? 1 : resource.data.revision + 1)
          && request.resource.data.serverUpdatedAt == request.time;
      }
      function isTombstone(data) {
        return data.keys().hasOnly(['isDeleted', 'revision', 'serverUpdatedAt'])
          && data.get('isDeleted', false) == true;
      }
      function isExistingSession(sessionId) {
        return isId(sessionId) && !('isDeleted' in
          get(/databases/$(database)/documents/users/$(uid)/sessions/$(sessionId)).data);
      }

      function isSettingsEdit(data) {
        return changesOnly(['timeZone', 'haptics', 'nudgeTimes', 'nudgeStyle',
            'dismissedGeneralPromptIds', 'disclaimerAckAt', 'onboardedAt'])
          && (isUnchanged('timeZone') || data.timeZone.matches('[A-Za-z0-9_+/-]{1,64}'))
          && (isUnchanged('haptics') || data.haptics is bool)
          && (isUnchanged('nudgeTimes') || isListOf(data.nudgeTimes, '([01]\\d|2[0-3]):[0-5]\\d', 2))
          && (isUnchanged('nudgeStyle') || data.nudgeStyle in ['discreet', 'detailed'])
          && (isUnchanged('dismissedGeneralPromptIds')
            || isListOf(data.dismissedGeneralPromptIds, '[A-Za-z0-9_-]{1,128}', 100))
          && (isUnchanged('disclaimerAckAt') || isInstant(data.disclaimerAckAt))
          && (isUnchanged('onboardedAt') || isInstant(data.onboardedAt));
      }
      allow get: if isOwner();
      allow update: if isOwnerWrite() && isSettingsEdit(request.resource.data);

      match /appointments/{id} {
        function isValid(data) {
          return changesOnly(['therapistLabel', 'startDate', 'startTime', 'recurrence', 'endDate',
              'skippedDates', 'breakStartDate', 'breakEndDate', 'movedFromId', 'movedFromDate',
              'createdAt'])
            && isText(data.therapistLabel, 240)
            && isLocalDate(data.startDate)
            && isLocalTime(data.startTime)
            && data.recurrence in ['none', 'weekly', 'biweekly']
            && (data.endDate == null || isLocalDate(data.endDate))
            && isListOf(data.skippedDates, '\\d{4}-\\d{2}-\\d{2}', 1000)
            && (data.breakStartDate == null || isLocalDate(data.breakStartDate))
            && (data.breakEndDate == null || isLocalDate(data.breakEndDate))
            && (data.movedFromId == null || isId(data.movedFromId))
            && (data.movedFromDate == null || isLocalDate(data.movedFromDate))
            && isInstant(data.createdAt);
        }
        allow read: if isOwner();
        allow create, update: if isOwnerWrite()
          && (isTombstone(request.resource.data) || isValid(request.resource.data));
      }

      match /sessions/{id} {
        function isValid(data) {
          return changesOnly(['title', 'canResurface', 'isCrisisCardDismissed'])
            && (isUnchanged('title') || isText(data.title, 240))
            && (isUnchanged('canResurface') || data.canResurface is bool)
            && (isUnchanged('isCrisisCardDismissed') || data.isCrisisCardDismissed is bool);
        }
        allow read: if isOwner();
        allow update: if isOwnerWrite() && isValid(request.resource.data);
      }

      match /transcripts/{id} {
        allow read: if isOwner();
      }

      match /keyMoments/{id} {
        function isValid(data) {
          return changesOnly(['sessionId', 'startSec', 'quote', 'note', 'source', 'rank',
              'bringUpAt', 'createdAt'])
            && isExistingSession(data.sessionId)
            && isOffset(data.startSec)
            && isText(data.quote, 4000)
            && isText(data.note, 4000)
            && data.source in ['analysis', 'marker', 'transcript']
            && data.rank is int && data.rank >= 0 && data.rank <= 10000
            && (data.bringUpAt == null || isInstant(data.bringUpAt))
            && isInstant(data.createdAt);
        }
        allow read: if isOwner();
        allow create, update: if isOwnerWrite()
          && (isTombstone(request.resource.data) || isValid(request.resource.data));
      }

      match /topics/{id} {
        function isValid(data) {
          return changesOnly(['name', 'color'])
            && isText(data.name, 240)
            && data.color.matches('#[0-9A-F]{6}');
        }
        allow read: if isOwner();
        allow create, update: if isOwnerWrite() && isValid(request.resource.data);
      }

      match /topicMentions/{id} {
        function isValid(data) {
          return changesOnly(['topicId', 'sourceType', 'sourceId', 'at'])
            && isId(data.topicId)
            && data.sourceType in ['session', 'reflection']
            && isId(data.sourceId)
            && isInstant(data.at);
        }
        allow read: if isOwner();
        allow create, update: if isOwnerWrite()
          && (isTombstone(request.resource.data) || isValid(request.resource.data));
      }

      match /prompts/{id} {
        allow read: if isOwner();
        allow update: if isOwnerWrite() && changesOnly(['dismissed'])
          && request.resource.data.dismissed is bool;
      }

      match /reflections/{id} {
        function isValid(data) {
          return changesOnly(['body', 'kind', 'promptId', 'appointmentId', 'bringUpAt',
              'createdAt', 'updatedAt'])
            && isText(data.body, 200000)
            && data.kind in ['reflection', 'sessionNote']
            && (data.promptId == null || isId(data.promptId))
            && (data.appointmentId == null || isId(data.appointmentId))
            && (data.bringUpAt == null || isInstant(data.bringUpAt))
            && isInstant(data.createdAt)
            && isInstant(data.updatedAt);
        }
        allow read: if isOwner();
        allow create, update: if isOwnerWrite()
          && (isTombstone(request.resource.data) || isValid(request.resource.data));
      }

      match /homework/{id} {
        function isValid(data) {
          return changesOnly(['text', 'status', 'dueDate', 'doneAt', 'sessionId', 'startSec',
              'createdAt'])
            && isText(data.text, 4000)
            && data.status in ['suggested', 'open', 'done', 'dismissed']
            && (data.dueDate == null || isLocalDate(data.dueDate))
            && (data.doneAt == null || isInstant(data.doneAt))
            && (data.sessionId == null || isId(data.sessionId))
            && (data.startSec == null || isOffset(data.startSec))
            && isInstant(data.createdAt);
        }
        allow read: if isOwner();
        allow create, update: if isOwnerWrite()
          && (isTombstone(request.resource.data) || isValid(request.resource.data));
      }

      match /moodEntries/{id} {
        function isValid(data) {
          return changesOnly(['face', 'note', 'at', 'localDate'])
            && data.face in ['awful', 'low', 'okay', 'good', 'great']
            // A note may hold the joined text of several phones, which exceeds the stated limit.
            && (data.note == null || isText(data.note, 200000))
            && isInstant(data.at)
            && isLocalDate(data.localDate);
        }
        allow read: if isOwner();
        allow create, update: if isOwnerWrite()
          && (isTombstone(request.resource.data) || isValid(request.resource.data));
      }

      match /recaps/{id} {
        function isValid(data) {
          return changesOnly(['appointmentId', 'occurrenceDate', 'userNotes'])
            && isId(data.appointmentId)
            && isLocalDate(data.occurrenceDate)
            // Notes may hold the joined text of several phones, which exceeds the stated limit.
            && isText(data.userNotes, 200000);
        }
        allow read: if isOwner();
        allow create, update: if isOwnerWrite() && isValid(request.resource.data);
      }
    }
  }
}
