import type { FirebaseOptions } from 'firebase/app'

export interface FirebaseSettings {
  options: FirebaseOptions & { projectId: string }
  /** The environment variables that were empty when the app was built. */
  missingNames: string[]
}

export function readFirebaseSettings(): FirebaseSettings {
  // Expo inlines a variable only where its full name is written out.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
  }
  return {
    options: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    missingNames: Object.entries(variables).flatMap(([name, value]) => (value ? [] : [name])),
  }
}
