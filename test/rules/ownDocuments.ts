import { pushTypeSchema } from '@domain/push/records'
import { ACCESS_TABLE } from './accessTable'
import { getClient, isAllowed, storeDocuments } from './rulesEnvironment'

const TIME = new Date('2030-01-01')
const QUIET_HOURS = { from: '22:00', to: '07:30', timeZone: 'Europe/Berlin' }

/** Sets the agent's valid document of that collection, with `overrides` applied. */
function canWrite(collectionName, overrides) {
  const { id, data } = ACCESS_TABLE.find(({ name }) => name === collectionName)
  const document = getClient('agent').doc(`${collectionName}/${id}`)
  return isAllowed(document.set({ ...data, ...overrides }))
}

export function defineOwnDocumentTests() {
  it.each([
    ['users', { id: 'agent', createdAt: TIME, updatedAt: TIME, businessIds: [] }],
    ['deviceTokens', { platform: 'android' }],
    ['notificationPrefs', { quietHours: QUIET_HOURS }],
    ['notificationPrefs', { quietHours: null }],
    ...pushTypeSchema.options.map((type) => ['notificationPrefs', { [type]: false }]),
    ['readMarkers', { readCount: 0 }],
    ['snoozes', { customerMessageAt: TIME }],
    ['snoozes', { refKind: 'ticket', assignedAt: TIME, wasUrgent: true }],
    ['snoozes', { refKind: null, assignedAt: null }],
  ])('accepts %s with %j', async (collectionName, overrides) => {
    expect(await canWrite(collectionName, overrides)).toBe(true)
  })

  it.each([
    ['users', 'a business id', { businessIds: ['other'] }],
    ['users', 'a role', { role: 'owner' }],
    ['users', 'a paid plan', { plan: 'pro' }],
    ['users', 'another address', { email: 'owner@example.com' }],
    ['users', 'an empty name', { displayName: '' }],
    ['users', 'a name of 255 characters', { displayName: 'x'.repeat(255) }],
    ['users', 'a name that is not text', { displayName: 7 }],
    ['users', 'another id', { id: 'owner' }],
    ['users', 'a numeric createdAt', { createdAt: 1 }],
    ['users', 'a numeric updatedAt', { updatedAt: 1 }],
    ['deviceTokens', 'another user', { userId: 'owner' }],
    ['deviceTokens', 'an unknown field', { businessId: 'shop' }],
    ['deviceTokens', 'a token of 1,001 characters', { token: 'x'.repeat(1001) }],
    ['deviceTokens', 'an unknown platform', { platform: 'web' }],
    ['notificationPrefs', 'a business that is not in its id', { businessId: 'other' }],
    ['notificationPrefs', 'an unknown field', { role: 'owner' }],
    ...pushTypeSchema.options.map((type) => [
      'notificationPrefs',
      `text for ${type}`,
      { [type]: 'yes' },
    ]),
    ['notificationPrefs', 'quiet hours as text', { quietHours: 'night' }],
    ['notificationPrefs', 'a start of 24:00', { quietHours: { ...QUIET_HOURS, from: '24:00' } }],
    ['notificationPrefs', 'a numeric end', { quietHours: { ...QUIET_HOURS, to: 7 } }],
    ['notificationPrefs', 'an empty time zone', { quietHours: { ...QUIET_HOURS, timeZone: '' } }],
    ['notificationPrefs', 'an unknown nested field', { quietHours: { ...QUIET_HOURS, days: 1 } }],
    ['readMarkers', 'a conversation that is not in its id', { conversationId: 'other' }],
    ['readMarkers', 'an unknown field', { text: 'x' }],
    ['readMarkers', 'a negative count', { readCount: -1 }],
    ['readMarkers', 'a fractional count', { readCount: 1.5 }],
    ['readMarkers', 'another business', { businessId: 'other' }],
    ['snoozes', 'a record that is not in its id', { refId: 'other' }],
    ['snoozes', 'an unknown field', { text: 'x' }],
    ['snoozes', 'a numeric expiresAt', { expiresAt: 1 }],
    ['snoozes', 'a numeric customerMessageAt', { customerMessageAt: 1 }],
    ['snoozes', 'a numeric assignedAt', { assignedAt: 1 }],
    ['snoozes', 'a numeric refKind', { refKind: 1 }],
    ['snoozes', 'text for wasUrgent', { wasUrgent: 'yes' }],
    ['snoozes', 'another business', { businessId: 'other' }],
  ])('denies %s with %s', async (collectionName, _description, overrides) => {
    expect(await canWrite(collectionName, overrides)).toBe(false)
  })

  it.each([
    [{ displayName: 'Ray' }, true],
    [{ businessIds: [] }, false],
    [{ businessIds: ['shop', 'other'] }, false],
  ])('for a profile with a business, the update %j is allowed: %p', async (changes, expected) => {
    expect(await isAllowed(getClient('removed').doc('users/removed').update(changes))).toBe(
      expected,
    )
  })

  it('denies taking over another user’s device token', async () => {
    const data = { token: 'abc', platform: 'ios' }
    await storeDocuments({ 'deviceTokens/phone_owner': { ...data, userId: 'owner' } })

    const document = getClient('agent').doc('deviceTokens/phone_owner')

    expect(await isAllowed(document.set({ ...data, userId: 'agent' }))).toBe(false)
  })

  it('denies preferences for a business that the user has left', async () => {
    const document = getClient('removed').doc('notificationPrefs/shop_removed')

    expect(await isAllowed(document.set({ businessId: 'shop', userId: 'removed' }))).toBe(false)
  })
}
