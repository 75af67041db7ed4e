import { SERVER_COLLECTION_NAMES } from '../support/collectionNames'

const STAFF = ['owner', 'agent']
const BUSINESS_FILTER = ['businessId', '==', 'shop']
const AGENT_FILTER = ['userId', '==', 'agent']

/** One stored document, the query that lists it, and the actors allowed each operation. */
function createRow(name, { id = 'record', data = {}, filters = [BUSINESS_FILTER], ...allowed }) {
  return {
    name,
    id,
    data: { businessId: 'shop', ...data },
    filters,
    allowed: { get: [], list: [], create: [], update: [], delete: [], ...allowed },
  }
}

function createReadOnlyRow(name, readers, document = {}) {
  return createRow(name, { ...document, get: readers, list: readers })
}

function createOwnDocumentRow(name, id, data) {
  const agent = ['agent']
  return {
    name,
    id,
    data: { userId: 'agent', ...data },
    filters: [AGENT_FILTER],
    allowed: { get: agent, list: agent, create: agent, update: agent, delete: agent },
  }
}

const STAFF_COLLECTION_NAMES = [
  'activities',
  'blockedSenders',
  'carts',
  'creditNotes',
  'deals',
  'emailMessages',
  'emailThreads',
  'events',
  'invoices',
  'members',
  'orders',
  'orderTotals',
  'savedReplies',
  'tasks',
  'ticketMessages',
  'tickets',
]

export const ACCESS_TABLE = [
  ...STAFF_COLLECTION_NAMES.map((name) => createReadOnlyRow(name, STAFF)),
  createReadOnlyRow('businesses', STAFF, { id: 'shop', data: { ownerId: 'owner' } }),
  createReadOnlyRow('memberships', STAFF, {
    id: 'shop_colleague',
    data: { userId: 'colleague', role: 'agent' },
  }),
  createReadOnlyRow('conversations', STAFF, {
    data: { kind: 'sms', participantIds: [] },
    filters: [BUSINESS_FILTER, ['kind', 'in', ['member', 'sms']]],
  }),
  createReadOnlyRow('messages', STAFF, {
    data: { conversationId: 'memberChat' },
    filters: [BUSINESS_FILTER, ['conversationId', '==', 'memberChat']],
  }),
  createRow('attachments', { data: { readerIds: null }, get: STAFF }),
  createReadOnlyRow('connections', ['owner'], { id: 'shop_smtp' }),
  createReadOnlyRow('invites', ['owner'], { data: { email: 'invitee@example.com' } }),
  ...['aiRuns', 'failures'].map((name) =>
    createReadOnlyRow(name, ['agent'], {
      data: { userId: 'agent' },
      filters: [BUSINESS_FILTER, AGENT_FILTER],
    }),
  ),
  {
    name: 'users',
    id: 'agent',
    data: { email: 'agent@example.com', displayName: 'Adam' },
    filters: [['email', '==', 'agent@example.com']],
    allowed: { get: ['agent'], list: [], create: ['agent'], update: ['agent'], delete: [] },
  },
  createOwnDocumentRow('deviceTokens', 'phone_agent', { token: 'abc', platform: 'ios' }),
  createOwnDocumentRow('notificationPrefs', 'shop_agent', { businessId: 'shop', chat: false }),
  createOwnDocumentRow('readMarkers', 'chat_agent', {
    businessId: 'shop',
    conversationId: 'chat',
    readCount: 3,
  }),
  createOwnDocumentRow('snoozes', 'ticket_agent', {
    businessId: 'shop',
    refId: 'ticket',
    expiresAt: new Date('2030-01-01'),
    customerMessageAt: null,
  }),
  ...[...SERVER_COLLECTION_NAMES, 'undeclaredCollection'].map((name) =>
    createRow(name, { data: { userId: 'agent' } }),
  ),
]
