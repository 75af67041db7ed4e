import { ApnsError } from 'apns2'
import { FirebaseMessagingError, MessagingClientErrorCode } from 'firebase-admin/messaging'
import { createApnsSender } from './apnsSender'
import { createFcmSender } from './fcmSender'

const MESSAGE = {
  title: 'Ana',
  body: 'Hello',
  payload: { type: 'chat', businessId: 'b1', refId: 'c1' },
}

function sendTestPush(createSender, send) {
  return createSender(async () => ({ send })).send('token-1', MESSAGE)
}

it('sends FCM a notification with the payload under body', async () => {
  const send = jest.fn()

  await sendTestPush(createFcmSender, send)

  expect(send).toHaveBeenCalledWith({
    token: 'token-1',
    notification: { title: 'Ana', body: 'Hello' },
    data: { body: '{"type":"chat","businessId":"b1","refId":"c1"}' },
    android: { priority: 'high', notification: { channelId: 'activity' } },
  })
})

it('sends APNs an alert with the payload under body', async () => {
  const send = jest.fn()

  await sendTestPush(createApnsSender, send)

  const [notification] = send.mock.lastCall
  expect(notification.deviceToken).toBe('token-1')
  expect(notification.buildApnsOptions()).toEqual({
    aps: { alert: { title: 'Ana', body: 'Hello' }, sound: 'default', 'thread-id': 'b1' },
    body: { type: 'chat', businessId: 'b1', refId: 'c1' },
  })
})

it.each([
  [
    'FCM',
    createFcmSender,
    new FirebaseMessagingError(MessagingClientErrorCode.REGISTRATION_TOKEN_NOT_REGISTERED),
  ],
  [
    'APNs',
    createApnsSender,
    new ApnsError({ statusCode: 410, response: { reason: 'Unregistered' } }),
  ],
])('reports an unregistered %s token', async (_, createSender, error) => {
  expect(await sendTestPush(createSender, () => Promise.reject(error))).toBe('unregistered')
})

it.each([
  ['FCM', createFcmSender, new FirebaseMessagingError(MessagingClientErrorCode.SERVER_UNAVAILABLE)],
  [
    'APNs',
    createApnsSender,
    new ApnsError({ statusCode: 503, response: { reason: 'ServiceUnavailable' } }),
  ],
])('does not treat an outage of %s as an unregistered token', async (_, createSender, error) => {
  await expect(sendTestPush(createSender, () => Promise.reject(error))).rejects.toBe(error)
})
