rules_version = '2';

// Files are read and written only by Cloud Functions, after they have checked access to the record.
service firebase.storage {
  match /b/{bucket}/o {
    match /{path=**} {
      allow read, write: if false;
    }
  }
}
