import { defineCommand, type Command } from '../commands/command'
import { Refusal } from '../refusal'
import { requireMailSender } from './outgoingMail'
import { MESSAGE_COLLECTIONS, messageLinkSchema } from './threadMessage'

export const retryMailDelivery = defineCommand({
  type: 'retryMailDelivery',
  permission: 'editRecords',
  payloadSchema: messageLinkSchema,
  describe: () => ({ title: 'Send email again' }),
  listTargets: ({ threadKind, messageId }) => [[MESSAGE_COLLECTIONS[threadKind], messageId]],
  apply({ threadKind, messageId }, { records }) {
    const collection = MESSAGE_COLLECTIONS[threadKind]
    const message = records.get(collection, messageId)
    if (message.deliveryStatus !== 'failed') {
      throw new Refusal('failed-precondition', 'Only a message that failed can be sent again.')
    }
    requireMailSender(records.getBusiness(), message.from)
    records.update(collection, messageId, { deliveryStatus: 'sending', deliveryError: null })
  },
})

export const mailCommands: Command[] = [retryMailDelivery]
