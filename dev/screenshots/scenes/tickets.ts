import type { Page } from 'playwright-core'
import { fillField, openSection, pressControl, pressFirst, type Scene } from '../scene'

function openTickets(page: Page): Promise<void> {
  return openSection(page, 'Support', 'Tickets')
}

async function openSampleTicket(page: Page): Promise<void> {
  await openTickets(page)
  await pressFirst(page, /^Ticket #\d+: My order arrived cracked/)
}

/** A scene that presses the controls `labels`, in order, on the ticket list. */
function createListScene(name: string, ...labels: (string | RegExp)[]): Scene {
  return {
    name,
    needsRecords: labels.some((label) => label instanceof RegExp),
    async open(page) {
      await openTickets(page)
      for (const label of labels) await pressControl(page, label)
    },
  }
}

/** A scene that presses the controls `labels`, in order, on a sample ticket. */
function createTicketScene(name: string, ...labels: string[]): Scene {
  return {
    name,
    needsRecords: true,
    async open(page) {
      await openSampleTicket(page)
      for (const label of labels) await pressControl(page, label)
    },
  }
}

/** Sends a draft that is dated before the ticket's messages. */
async function openUnseenMessages(page: Page): Promise<void> {
  await openSampleTicket(page)
  await page.getByLabel('Reply to this message').waitFor()
  await fillField(page, 'Message', 'Hi Amara, could you send us a photo?')
  await page.evaluate(() => {
    for (const [key, text] of Object.entries<string>(localStorage)) {
      if (key.endsWith('/reply'))
        localStorage.setItem(key, text.replace(/"seenAt":\d+/, '"seenAt":0'))
    }
  })
  await page.reload()
  await openSampleTicket(page)
  await page.getByLabel('Reply to this message').waitFor()
  await pressControl(page, 'Send')
}

export const scenes: Scene[] = [
  createListScene('tickets'),
  createListScene('ticket-filters', 'Filter tickets'),
  createListScene('ticket-new', 'New ticket'),
  createListScene('ticket-selection', 'Select tickets', /: Discount code/, /: When will/),
  createListScene(
    'ticket-selection-change',
    'Select tickets',
    /: Discount code/,
    /: When will/,
    'Change',
  ),
  createListScene('ticket-failure', /^Ticket #\d+: Receipt/),
  createListScene('ticket-readdress', /^Ticket #\d+: Receipt/, 'Change recipients'),
  createListScene('ticket-blocked-senders', 'Settings', 'Blocked senders'),
  createListScene('ticket-signature', 'Settings', 'Email signature'),
  createTicketScene('ticket-detail'),
  {
    name: 'ticket-long-subject',
    needsRecords: true,
    async open(page) {
      await openTickets(page)
      await pressFirst(page, /^Ticket #\d+: Purchase order/)
    },
  },
  createTicketScene('ticket-orders', 'Recent orders'),
  createTicketScene('ticket-status', 'Status'),
  createTicketScene('ticket-menu', 'More actions'),
  createTicketScene('ticket-subject', 'More actions', 'Edit subject'),
  createTicketScene('ticket-merge', 'More actions', 'Merge into another ticket'),
  createTicketScene('ticket-note', 'Add note'),
  createTicketScene('ticket-reply', 'Saved replies', 'Damaged in transit'),
  createTicketScene('ticket-reply-saved', 'Saved replies'),
  createTicketScene('ticket-reply-recipients', 'Recipients'),
  createTicketScene('ticket-reply-attach', 'Attach'),
  { name: 'ticket-reply-unseen', needsRecords: true, open: openUnseenMessages },
  createTicketScene('ticket-attachment', 'Open crack.jpg'),
]
