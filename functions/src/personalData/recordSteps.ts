import { blockedSenderCollection } from '@domain/blockedSenders/records'
import { cartCollection, type Cart } from '@domain/carts/records'
import { conversationCollection } from '@domain/chat/records'
import { dealCollection } from '@domain/deals/records'
import { emailMessageCollection, emailThreadCollection } from '@domain/inbox/records'
import { invoiceCollection, type Invoice } from '@domain/invoices/records'
import { activityCollection } from '@domain/members/records'
import { getAnonymousFields } from '@domain/orders/anonymousFields'
import type { OrderAction } from '@domain/orders/orderAction'
import { orderCollection, type Order } from '@domain/orders/records'
import { ticketCollection, ticketMessageCollection } from '@domain/tickets/records'
import { cartDeletionCollection } from '@functions/carts/deleteCart'
import { listShopperIds, shopperCollection } from '@functions/carts/shoppers'
import type { Transaction } from '@functions/core/database/Transaction'
import { orderSyncStateCollection, type OrderSyncState } from '@functions/orders/orderSyncState'
import { retainOptOut } from '@functions/sms/retainedOptOuts'
import { customerAccountCollection } from '@functions/storefronts/ingestMember'
import { createChatMessageStep, createMailMessageStep, listReferenceSteps } from './dependentSteps'
import { defineStep, type ErasureContext, type ErasureStep } from './erasureStep'
import { isPersonsRecord, listPersonScans, type PersonalRecord } from './person'
import type { Redactor } from './Redactor'

const NO_CUSTOMER = { memberId: null, customerName: '', customerEmail: null }

/** The steps that delete the person's own records, or make them anonymous. */
export function listRecordSteps(context: ErasureContext, businessId: string): ErasureStep[] {
  const { person, erasedAt } = context
  const redactor = context.redactors.subject

  function listSteps<R extends PersonalRecord>(step: ErasureStep<R>): ErasureStep[] {
    return listPersonScans(step.collection, person).map((scan) =>
      defineStep({
        ...step,
        ...scan,
        isAffected: (record, transaction) =>
          record.createdAt <= erasedAt
            ? isPersonsRecord(transaction, person, record)
            : person.memberIds.includes(record.memberId ?? ''),
        listDependents: (ids) => [
          ...listReferenceSteps(context, ids),
          ...(step.listDependents?.(ids) ?? []),
        ],
      }),
    )
  }

  return [
    ...listSteps({
      collection: ticketCollection,
      listDependents: (ids) => [createMailMessageStep(ticketMessageCollection, ['ticketId', ids])],
    }),
    ...listSteps({
      collection: emailThreadCollection,
      listDependents: (ids) => [createMailMessageStep(emailMessageCollection, ['threadId', ids])],
    }),
    ...listSteps({
      collection: conversationCollection,
      listDependents: (ids) => [createChatMessageStep(ids)],
      async erase(conversation, transaction) {
        transaction.delete(conversationCollection, conversation.id)
        await retainOptOut(transaction, conversation)
      },
    }),
    ...listSteps({ collection: cartCollection, erase: eraseCart }),
    ...listSteps({
      collection: orderCollection,
      erase: (order, transaction) => eraseOrder(order, transaction, redactor),
    }),
    ...listSteps({
      collection: invoiceCollection,
      erase: (invoice, transaction) => eraseDraftInvoice(invoice, transaction, redactor),
    }),
    ...listSteps({
      collection: dealCollection,
      erase: ({ id, title }, transaction) =>
        transaction.migrate(dealCollection, id, { ...NO_CUSTOMER, title: redactor.redact(title) }),
    }),
    ...listSteps({
      collection: customerAccountCollection,
      // The account stays, so that a change of its address in the storefront creates no member.
      erase: ({ id }, transaction) =>
        transaction.update(customerAccountCollection, id, {
          profile: { email: '', name: '', phone: null },
        }),
    }),
    { collection: activityCollection, filter: ['memberId', person.memberIds] },
    ...listReferenceSteps(context, person.memberIds),
    defineStep({
      collection: orderSyncStateCollection,
      filter: ['deletion.order.memberId', person.memberIds],
      erase: eraseSyncState,
    }),
    { collection: blockedSenderCollection, filter: ['email', person.emails] },
    defineStep({
      collection: shopperCollection,
      filter: ['id', listShopperIds(businessId, person.emails)],
      // An opt-out stays, under the hash of its address.
      erase: ({ id, purchases }, transaction) =>
        transaction.update(shopperCollection, id, {
          purchases: purchases.filter(({ placedAt }) => placedAt > erasedAt),
        }),
    }),
  ]
}

async function eraseCart({ id }: Cart, transaction: Transaction): Promise<void> {
  transaction.delete(cartCollection, id)
  await transaction.load(cartDeletionCollection, id)
  transaction.upsert(cartDeletionCollection, id, { isErased: true })
}

async function eraseOrder(
  order: Order,
  transaction: Transaction,
  redactor: Redactor,
): Promise<void> {
  const actions = order.actions.map((action): OrderAction =>
    // It would otherwise send an empty address to the storefront.
    action.type === 'updateAddress' && action.status !== 'confirmed'
      ? {
          ...action,
          status: 'refused',
          failureReason: 'The customer’s data was erased.',
          isDismissed: true,
        }
      : { ...action, failureReason: redactor.redact(action.failureReason) },
  )
  transaction.update(orderCollection, order.id, getAnonymousFields({ ...order, actions }))
  const state = await transaction.load(orderSyncStateCollection, order.id)
  if (state) eraseSyncState(state, transaction)
}

function eraseSyncState({ id, refunds, deletion }: OrderSyncState, transaction: Transaction): void {
  transaction.update(orderSyncStateCollection, id, {
    refunds: refunds.map((refund) => ({ ...refund, reason: '' })),
    deletion: deletion?.order
      ? { ...deletion, order: { ...deletion.order, ...getAnonymousFields(deletion.order) } }
      : deletion,
  })
}

/** An issued invoice stays as it is. A draft with a payment stays too, without its customer. */
function eraseDraftInvoice(invoice: Invoice, transaction: Transaction, redactor: Redactor): void {
  const { id, status, issueDate, payments, lines } = invoice
  const isIssued = issueDate !== null || (status !== 'draft' && status !== 'void')
  if (isIssued) return
  if (payments.length === 0) return transaction.delete(invoiceCollection, id)
  transaction.update(invoiceCollection, id, {
    ...NO_CUSTOMER,
    billingName: '',
    billingAddress: '',
    notes: '',
    lines: redactor.redact(lines),
  })
}
