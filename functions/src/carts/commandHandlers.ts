import { markCartRecovered, requireRecoverableCart, sendCartRecovery } from '@domain/carts/commands'
import { cartCollection } from '@domain/carts/records'
import { requireExpectedValues } from '@domain/core/commands/expectations'
import { updateMember } from '@domain/members/commands'
import { memberCollection } from '@domain/members/records'
import { handleCommand, type CommandHandler } from '@functions/core/commands/handlers'
import { queueJob } from '@functions/core/jobs/job'
import { clearFailure } from '@functions/failures/failures'
import { readdressCart, readdressMemberCarts } from './readdressCart'
import { recoveryMailJob } from './recoveryMailJob'

export const cartCommandHandlers: CommandHandler[] = [
  handleCommand(sendCartRecovery, async (payload, { transaction }) => {
    const { cartId, from, subject, body } = payload
    const { memberId } = transaction.get(cartCollection, cartId)
    const member = memberId && (await transaction.load(memberCollection, memberId))
    if (member)
      await readdressCart(transaction, transaction.get(cartCollection, cartId), member.email)

    const cart = transaction.get(cartCollection, cartId)
    const to = requireRecoverableCart(cart, transaction.now)
    requireExpectedValues(payload, 'The customer’s email address has changed.', {
      expectedRecipient: { label: 'Goes to', text: to, value: to },
    })
    const recoveryMail = cart.recoveryMail && { ...cart.recoveryMail, to }
    transaction.update(cartCollection, cartId, { recoveryMail })
    await clearFailure(transaction, { link: { kind: 'cart', id: cartId } })
    queueJob(transaction, recoveryMailJob, {
      cartId,
      from,
      to,
      subject,
      body,
      queuedAt: transaction.now,
      previousContactedAt: cart.contactedAt,
    })
  }),
  handleCommand(markCartRecovered, ({ cartId }, { transaction }) =>
    clearFailure(transaction, { link: { kind: 'cart', id: cartId } }),
  ),
  handleCommand(updateMember, ({ memberId }, { transaction, previous }) =>
    readdressMemberCarts(
      transaction,
      transaction.get(memberCollection, memberId),
      previous.get(memberCollection, memberId).email,
    ),
  ),
]
