import { ApnsError } from 'apns2'
import { FirebaseMessagingError, MessagingClientErrorCode } from 'firebase-admin/messaging'
import { logError } from './logError'

const writeLog = jest.spyOn(require('firebase-functions/logger'), 'error').mockImplementation()

it.each([
  [
    'a wrong APNs key',
    new ApnsError({ statusCode: 403, response: { reason: 'InvalidProviderToken' } }),
    { statusCode: 403, reason: 'InvalidProviderToken' },
  ],
  [
    'an FCM token of another project',
    new FirebaseMessagingError(MessagingClientErrorCode.MISMATCHED_CREDENTIAL),
    { code: 'messaging/mismatched-credential' },
  ],
])('logs the cause of %s', (_, error, expected) => {
  logError('A push failed', error)

  expect(writeLog.mock.lastCall).toMatchObject(['A push failed', { causes: [expected] }])
})
