import { getClient, isAllowed, runQuery, storeDocuments } from './rulesEnvironment'

const REVOCATION_SECONDS = 1_800_000_000

export function defineRevokedSessionTests() {
  beforeAll(() =>
    storeDocuments({
      'memberships/shop_traveller': { businessId: 'shop', userId: 'traveller', role: 'agent' },
      'sessionRevocations/traveller': { sessionsValidAfter: new Date(REVOCATION_SECONDS * 1000) },
    }),
  )

  describe.each([
    ['list members', (client) => runQuery(client, 'members', [['businessId', '==', 'shop']])],
    ['read its profile', (client) => client.doc('users/traveller').get()],
    [
      'write its profile',
      (client) =>
        client.doc('users/traveller').set({ email: 'traveller@example.com', displayName: 'Tam' }),
    ],
    [
      'register a device',
      (client) =>
        client
          .doc('deviceTokens/a_traveller')
          .set({ userId: 'traveller', token: 'a', platform: 'ios' }),
    ],
  ])('a request to %s', (_, sendRequest) => {
    it.each([
      ['refused for a session from before the revocation', -1, false],
      ['allowed for the session that revoked the others', 0, true],
    ])('is %s', async (_, offsetSeconds, expected) => {
      const client = getClient('traveller', { auth_time: REVOCATION_SECONDS + offsetSeconds })

      expect(await isAllowed(sendRequest(client))).toBe(expected)
    })
  })
}
