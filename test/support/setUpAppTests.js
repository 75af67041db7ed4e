import { configure } from '@testing-library/react-native'
import { setLogLevel } from 'firebase/firestore'
import { Alert } from 'react-native'
import './disableKeepAlive'
import './unrefTimeouts'

// A file's first test also waits for Babel to compile the screens that it opens.
configure({ asyncUtilTimeout: 60_000 })
// React captures a stack trace for each element. Jest's limit of 100 frames slows every render.
Error.stackTraceLimit = 10
// Firestore logs each connection that a test cuts on purpose.
setLogLevel('silent')

beforeEach(() => {
  jest.spyOn(Alert, 'alert').mockClear()
  // The real backend emits snapshots at any time, so they cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
})

// An import would load the app before a test file's own `jest.mock` calls.
afterEach(() => require('./TestPhone').disposePhones())
