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

    function isEditor() {
      return isSignedIn() && exists(/databases/$(database)/documents/editors/$(request.auth.uid));
    }

    function isShortList() {
      return request.query.limit != null && request.query.limit <= 50;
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
    }

    match /editors/{uid} {
      allow get: if isOwner(uid);
    }

    match /sourceSetups/{id} {
      allow read: if isEditor();
    }

    match /reports/{id} {
      allow get: if isEditor();
    }
  }
}
