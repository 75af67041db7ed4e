import {
  getClient,
  isAllowed,
  listAllowedActors,
  runQuery,
  storeDocuments,
} from './rulesEnvironment'

const BUSINESS_FILTER = ['businessId', '==', 'shop']
const TEAM_FILTER = ['kind', '==', 'team']

export function defineRestrictedRecordTests() {
  beforeAll(() => {
    const participantIds = ['agent', 'removed']
    return storeDocuments({
      'conversations/teamChat': { businessId: 'shop', kind: 'team', participantIds },
      'messages/teamMessage': { businessId: 'shop', conversationId: 'teamChat' },
      'attachments/teamFile': { businessId: 'shop', readerIds: participantIds },
      'conversations/otherChat': { businessId: 'other', kind: 'member', participantIds: [] },
      'messages/misfiled': { businessId: 'shop', conversationId: 'otherChat' },
      'messages/orphan': { businessId: 'shop', conversationId: 'deletedChat' },
      'aiRuns/ofRemoved': { businessId: 'shop', userId: 'removed' },
      'failures/ofRemoved': { businessId: 'shop', userId: 'removed' },
      'invites/toOutsider': { businessId: 'shop', email: 'outsider@example.com' },
      'tickets/first': { businessId: 'shop' },
      'memberships/shop_x_mallory': { businessId: 'shop_x', userId: 'mallory', role: 'owner' },
    })
  })

  it.each([
    ['conversations/teamChat', ['agent']],
    ['messages/teamMessage', ['agent']],
    ['attachments/teamFile', ['agent']],
    ['messages/misfiled', []],
    ['messages/orphan', []],
    ['aiRuns/ofRemoved', []],
    ['failures/ofRemoved', []],
    ['invites/toOutsider', ['owner', 'outsider']],
  ])('allows reading %s to %j', async (path, expectedActors) => {
    expect(await listAllowedActors((client) => client.doc(path).get())).toEqual(expectedActors)
  })

  it.each([
    ['conversations', [TEAM_FILTER, ['participantIds', 'array-contains', 'agent']], ['agent']],
    ['conversations', [TEAM_FILTER, ['participantIds', 'array-contains', 'removed']], []],
    ['conversations', [TEAM_FILTER], []],
    ['conversations', [['kind', 'in', ['member', 'team']]], []],
    ['conversations', [], []],
    ['messages', [['conversationId', '==', 'teamChat']], ['agent']],
    ['messages', [], []],
    ['aiRuns', [], []],
  ])('allows listing %s of the business by %j to %j', async (name, filters, expectedActors) => {
    const actors = await listAllowedActors((client) =>
      runQuery(client, name, [BUSINESS_FILTER, ...filters]),
    )
    expect(actors).toEqual(expectedActors)
  })

  it('lets only a user list their memberships across businesses', async () => {
    const filters = [['userId', '==', 'agent']]
    const actors = await listAllowedActors((client) => runQuery(client, 'memberships', filters))
    expect(actors).toEqual(['agent'])
  })

  it.each([
    [{}, true],
    [{ email: 'Outsider@Example.com' }, true],
    [{ email_verified: false }, false],
    [{ email: 'someone@example.com' }, false],
  ])('with the claims %p, listing received invites is allowed: %p', async (claims, expected) => {
    const filters = [['email', '==', 'outsider@example.com']]
    const request = runQuery(getClient('outsider', claims), 'invites', filters)
    expect(await isAllowed(request)).toBe(expected)
  })

  it('denies a user whose id makes another business’s membership id match', async () => {
    expect(await isAllowed(getClient('x_mallory').doc('tickets/first').get())).toBe(false)
  })

  it.each([
    ['tickets/deleted', ['owner', 'agent', 'removed', 'outsider']],
    ['conversations/deleted', ['owner', 'agent', 'removed', 'outsider']],
    ['deviceTokens/new_agent', ['agent']],
    ['notificationPrefs/shop_owner', ['owner']],
    ['memberships/shop_removed', ['owner', 'agent', 'removed']],
    ['connections/shop_shopify', []],
    ['connectionSecrets/shop_shopify', []],
  ])('reveals that %s does not exist to %j', async (path, expectedActors) => {
    expect(await listAllowedActors((client) => client.doc(path).get())).toEqual(expectedActors)
  })

  it.each([
    ['agent', 'memberships/shop_agent', { role: 'owner' }],
    ['owner', 'memberships/shop_agent', { role: 'owner' }],
    ['removed', 'memberships/shop_removed', { businessId: 'shop', userId: 'removed' }],
    ['outsider', 'memberships/other_outsider', { businessId: 'shop' }],
    ['outsider', 'memberships/new_outsider', { businessId: 'new', userId: 'outsider' }],
    ['outsider', 'businesses/new', { businessId: 'new', ownerId: 'outsider' }],
    ['outsider', 'invites/forged', { businessId: 'shop', email: 'outsider@example.com' }],
    ['outsider', 'invites/toOutsider', { expiresAt: new Date('2100-01-01') }],
  ])('denies %s a role through %s', async (actor, path, data) => {
    expect(await isAllowed(getClient(actor).doc(path).set(data, { merge: true }))).toBe(false)
  })

  it.each([
    ['businesses/shop', { businessId: 'shop', agentRefundLimit: 100_000 }],
    ['orders/first', { businessId: 'shop', actions: [] }],
  ])('lets nobody widen what can be refunded through %s', async (path, data) => {
    await storeDocuments({ [path]: { businessId: 'shop' } })

    expect(await listAllowedActors((client) => client.doc(path).update(data))).toEqual([])
  })
}
