import { randomUUID } from 'node:crypto'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { runAction } from '@functions/core/commands/runAction'
import { runTransaction } from '@functions/core/database/runTransaction'
import { ingestMail } from '@functions/inboundMail/ingestMail'
import { searchArea } from '@functions/search'
import { OWNER } from './isolatedShop'
import { buildTestMail } from './mail'

export const AGENT = { userId: 'agent', email: 'agent@example.com', isEmailVerified: true }

/** Adds what tests of the message index need to a shop from `createIsolatedShop`. */
export function addSearchHelpers(server, shop) {
  function searchPage(collectionName, text, { caller = OWNER, cursor = undefined } = {}) {
    const payload = { collectionName, text, cursor }
    const request = { businessId: shop.id, type: 'searchMessages', payload }
    return runAction(server, searchArea.actionHandlers, caller, request)
  }

  function sendChatMessage(conversationId, text) {
    return shop.runCommand('sendChatMessage', { conversationId, messageId: randomUUID(), text })
  }

  return {
    ...shop,
    searchPage,
    sendChatMessage,
    searchIds: async (...parameters) =>
      (await searchPage(...parameters)).matches.map(({ thread }) => thread.id),
    /** Returns the id of the ticket or inbox thread that holds the mail. */
    async receiveMail(overrides) {
      const { collection, id } = await ingestMail(server, shop.id, await buildTestMail(overrides))
      const message = await server.firestore.collection(collection).doc(id).get()
      return message.get('ticketId') ?? message.get('threadId')
    },
    /** Starts a group of the owner and `AGENT`, and returns its id. */
    async startGroupChat() {
      const membershipId = getMembershipId(shop.id, AGENT.userId)
      await runTransaction(server.firestore, shop.id, async (transaction) => {
        await transaction.load(membershipCollection, membershipId)
        const fields = { userId: AGENT.userId, role: 'agent', displayName: 'Adam Agent' }
        transaction.upsert(membershipCollection, membershipId, fields)
      })
      const conversationId = randomUUID()
      const participantIds = [OWNER.userId, AGENT.userId]
      await shop.runCommand('startGroupChat', { conversationId, participantIds })
      return conversationId
    },
  }
}
