import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { isAnswerable } from '@domain/mail/records'
import { findSenderName } from '@domain/mail/replyAddresses'
import { replyToTicket } from '@domain/tickets/messageCommands'
import type { Ticket, TicketMessage } from '@domain/tickets/records'
import { ChipsField } from '@/components/form/ChipsField'
import { IconButton } from '@/components/IconButton'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { ThreadComposer } from '@/screens/composer/ThreadComposer'
import type { SendMail } from '@/screens/composer/useMailForm'
import type { ThreadReply } from '@/screens/composer/useThreadReply'
import { useTypedRecipients } from '@/screens/composer/useTypedRecipients'
import { useCustomerEmail } from '@/screens/mail/useCurrentRecipients'
import type { PinnedOrder } from '@/screens/pinnedOrder/usePinnedOrder'
import { useReplyAction } from '@/screens/pinnedOrder/useReplyAction'
import { useHasDraft } from '@/store/hooks/useHasDraft'
import { getTicketDraftKey } from './draftKeys'
import { RecipientNotice } from './RecipientNotice'
import { STATUS_DESCRIPTIONS, STATUS_OPTIONS } from './ticketBadges'
import { useReplyAddresses } from './useReplyAddresses'

interface TicketComposerProps {
  ticket: Ticket
  messages: TicketMessage[]
  reply: ThreadReply
  pinned: PinnedOrder
}

export function TicketComposer({
  ticket,
  messages,
  reply,
  pinned,
}: TicketComposerProps): ReactElement {
  const navigation = useAppNavigation()
  const { form } = reply.draft
  const { control } = form
  const ticketId = ticket.id
  const hasNoteDraft = useHasDraft(getTicketDraftKey(ticketId, 'note'))
  const customerEmail = useCustomerEmail(ticket)
  const getAddresses = useReplyAddresses(ticket)
  const [recipient] = useTypedRecipients(control).to
  const status = useWatch({ control, name: 'status' }) ?? ticket.status
  const orderAction = useController({ control, name: 'orderAction' }).field
  const orderParts = useReplyAction(pinned, orderAction.value, (action) => {
    orderAction.onChange(action)
    form.setValue('status', action ? 'resolved' : reply.draft.initialValues.status)
  })

  const sendReply: SendMail = async (mail, submit) => {
    if (!(await orderParts.confirmReply(mail.body, [...mail.to, ...mail.cc, ...mail.bcc]))) return
    await submit(replyToTicket, {
      ...mail,
      ticketId,
      memberId: ticket.memberId,
      expectedStatus: ticket.status,
      expectedCustomerEmail: customerEmail ?? undefined,
    })
  }

  function addressCustomer(): void {
    const message = messages
      .filter(isAnswerable)
      .find((candidate) => getAddresses(candidate).to[0] === customerEmail)
    reply.addressReply(getAddresses(message), message?.id ?? null)
  }

  return (
    <ThreadComposer
      reply={reply}
      customerName={
        recipient === customerEmail ? ticket.customerName : findSenderName(messages, recipient)
      }
      order={pinned.variables}
      notices={
        <>
          <RecipientNotice ticket={ticket} form={form} onAddressCustomer={addressCustomer} />
          {orderParts.notice}
        </>
      }
      details={
        <ChipsField
          control={control}
          name="status"
          label="Status after sending"
          hint={STATUS_DESCRIPTIONS[status]}
          options={STATUS_OPTIONS}
        />
      }
      tools={
        <>
          {orderParts.tool}
          <IconButton
            label={hasNoteDraft ? 'Finish note' : 'Add note'}
            icon="document-lock-outline"
            color={hasNoteDraft ? 'amber' : 'secondary'}
            onPress={() => navigation.navigate('TicketNote', { ticketId })}
          />
          <IconButton
            label="Draft with AI"
            icon="sparkles-outline"
            color="secondary"
            onPress={() =>
              navigation.push('AiTool', {
                tool: 'draftReply',
                link: { kind: 'ticket', id: ticketId },
              })
            }
          />
        </>
      }
      onSend={sendReply}
      onSendAndResolve={(mail, submit) => sendReply({ ...mail, status: 'resolved' }, submit)}
    />
  )
}
