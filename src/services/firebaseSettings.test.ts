import { readFirebaseSettings } from './firebaseSettings'

it('names the Firebase variables that are missing', () => {
  jest.replaceProperty(process, 'env', { EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'shop' })

  expect(readFirebaseSettings().missingNames).toEqual([
    'EXPO_PUBLIC_FIREBASE_API_KEY',
    'EXPO_PUBLIC_FIREBASE_APP_ID',
  ])
})
