rules_version = '2';

// Whatever is not allowed here is denied. The server's Admin SDK is not subject to these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // Vrelo signs people in with custom tokens only, so no other provider's account counts.
    function isSignedIn() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isOwner(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    // A token outlives its deleted account by up to an hour. The profile does not.
    function hasAccount() {
      return isSignedIn() && exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function isEditor() {
      return hasAccount() && exists(/databases/$(database)/documents/editors/$(request.auth.uid));
    }

    // Documents that an offset skips are billed as well.
    function isShortList() {
      return request.query.limit != null && request.query.limit <= 50
        && request.query.get('offset', 0) in [0, null];
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_.-]{0,63}');
    }

    function isWebUrl(value) {
      return isText(value, 2000) && value.matches('https?://[^ ]+');
    }

    // Reading an absent field denies the request, so with the count these admit no other field.
    function isArticle(article) {
      return article.size() == 15
        && isId(article.id)
        && isWebUrl(article.url)
        && isId(article.sourceId)
        && isText(article.title, 300)
        && isText(article.summary, 500)
        && (article.imageUrl == null || isWebUrl(article.imageUrl))
        && (article.videoUrl == null || isWebUrl(article.videoUrl))
        && isId(article.category)
        && (article.topicId == null || isId(article.topicId))
        && article.isBreaking is bool
        && article.isTop is bool
        && article.importance is int
        && article.sourceCount is int
        && article.publishedAt is int
        && article.ingestedAt is int;
    }

    function isSource(source) {
      return source.size() == 5
        && isId(source.id)
        && isText(source.name, 60)
        && isWebUrl(source.logoUrl)
        && isWebUrl(source.homeUrl)
        && source.enabled is bool;
    }

    // A save, a follow or the removal of one. The latest action wins, and a removal wins a tie.
    function isLatestAction(action, contentFields) {
      return action.size() == 4 + (action.deleted ? 0 : contentFields)
        && action.actedAt is int && action.actedAt <= request.time.toMillis() + 60000
        && action.addedAt is int && action.addedAt <= action.actedAt
        && action.syncedAt == request.time
        && (resource == null
          || action.actedAt > resource.data.actedAt
          || (action.actedAt == resource.data.actedAt && action.deleted));
    }

    match /articles/{id} {
      allow get;
      allow list: if isShortList();
    }

    match /topics/{id} {
      allow get;
      allow list: if isShortList();
    }

    match /sources/{id} {
      allow get;
      allow list: if isShortList();
    }

    match /public/{id} {
      allow get: if id in ['frontPage', 'changeList'];
      // The app's poll, which brings the change list only if its revision differs.
      allow list: if isShortList() && request.query.limit == 1;
    }

    match /users/{uid} {
      function changesOnlySettings() {
        let profile = request.resource.data;
        let changedAt = profile.get('changedAt', 0);
        return profile.diff(resource.data).affectedKeys()
            .hasOnly(['digestEnabled', 'digestHour', 'timezone', 'language', 'changedAt'])
          && profile.digestEnabled is bool
          && (!profile.digestEnabled || profile.emailVerified)
          && profile.digestHour is int && profile.digestHour >= 6 && profile.digestHour <= 10
          && profile.timezone.matches('[A-Za-z][A-Za-z0-9_+/-]{0,63}')
          && profile.language in ['bs', 'en']
          && changedAt is int && changedAt < 1000000000000000
          && changedAt >= resource.data.get('changedAt', 0);
      }

      // Finding no profile here is how a device learns that its account was deleted.
      allow get: if isOwner(uid);
      allow update: if isOwner(uid) && changesOnlySettings();

      // Neither is ever deleted: a removal leaves a tombstone for the reader's other devices.
      match /saved/{id} {
        function isSave(save) {
          return isLatestAction(save, 2)
            && (save.deleted || (save.article.id == id && isArticle(save.article) && isSource(save.source)));
        }

        allow get: if isOwner(uid) && hasAccount();
        allow list: if isOwner(uid) && isShortList() && hasAccount();
        allow create, update: if isOwner(uid) && isId(id) && isSave(request.resource.data) && hasAccount();
      }

      match /followed/{id} {
        function isFollow(follow) {
          return isLatestAction(follow, 1) && (follow.deleted || isText(follow.title, 300));
        }

        allow get: if isOwner(uid) && hasAccount();
        allow list: if isOwner(uid) && isShortList() && hasAccount();
        allow create, update: if isOwner(uid) && isId(id) && isFollow(request.resource.data) && hasAccount();
      }
    }

    match /editors/{uid} {
      allow get: if isOwner(uid) && (resource == null || hasAccount());
    }

    match /sourceSetups/{id} {
      allow read: if isEditor();
    }

    match /pushes/{id} {
      allow read: if isEditor();
    }

    match /digests/{id} {
      allow read: if isEditor();
    }

    match /reports/{id} {
      allow get: if isEditor();
    }
  }
}
