import { Refusal } from '@domain/core/refusal'

/** Each accepted command with its author's intent and the first version of its main record. */
function listAcceptedCommands(clients, collectionName) {
  return clients.flatMap(({ exchanges, intents, faultedIds }) =>
    [...exchanges.values()].flatMap(({ request, responses }) => {
      const mainId = request.payload.ticketId ?? request.payload.invoiceId
      const [record] = responses
        .flatMap((response) => (response instanceof Refusal ? [] : response.records))
        .filter(({ collection, record }) => collection === collectionName && record.id === mainId)
        .map(({ record }) => record)
        .sort((first, second) => first.updatedAt - second.updatedAt)
      // After a fault, only a repeat may have responded, with a later version.
      const isFirstVersion = !faultedIds.has(request.id)
      return record ? [{ ...request, ...intents.get(request.id), record, isFirstVersion }] : []
    }),
  )
}

/** The mails that the authors of the accepted commands meant to send, as `describeMail` gives them. */
function listIntendedMails(clients) {
  const replies = listAcceptedCommands(clients, 'tickets')
    .filter(({ type }) => type === 'replyToTicket')
    .map(({ payload, seen }) => `${payload.body} to ${seen['Goes to']}`)
  const invoices = listAcceptedCommands(clients, 'invoices')
    .filter(({ type }) => type.startsWith('sendInvoice'))
    .map(({ record, seen }) => `${record.number} for ${seen.Total} to ${seen['Goes to']}`)
  return [...replies, ...invoices]
}

function describeMail({ recipients, mail }) {
  return `${/^Step \d+\.|INV-\d+ for \$[\d,]+\.\d\d/.exec(mail.text)} to ${recipients.join(', ')}`
}

/** The mails with an address or amount that no author saw, and those that were sent twice. */
export function listUnintendedMails({ clients, deliveries }) {
  const intendedMails = listIntendedMails(clients)
  return deliveries.map(describeMail).filter((mail) => {
    const index = intendedMails.indexOf(mail)
    if (index >= 0) intendedMails.splice(index, 1)
    return index < 0
  })
}

/** The customer's messages in a ticket that left Open although the author had not seen them. */
export async function listBuriedMessages({ shop, clients }) {
  const tickets = await shop.listRecords('tickets')
  const messages = (await shop.listRecords('ticketMessages')).filter(
    ({ direction }) => direction === 'in',
  )
  const closingCommands = listAcceptedCommands(clients, 'tickets').filter(
    ({ payload, record }) =>
      (payload.status ?? payload.changes?.status) && record.status !== 'open',
  )
  const hasSeen = ({ values, shownTexts }, { number, body }) =>
    number <= values.lastSeenMessageCount || shownTexts.includes(body)

  return messages.filter((message) => {
    const laterCommands = closingCommands.filter(
      ({ record }) => record.id === message.ticketId && record.messageCount >= message.number,
    )
    const isOpen = tickets.find(({ id }) => id === message.ticketId).status === 'open'
    return laterCommands.length === 0
      ? !isOpen
      : laterCommands.some((command) => command.isFirstVersion && !hasSeen(command, message))
  })
}
