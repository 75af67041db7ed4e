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
function createListScene(name: string, ...labels: string[]): Scene {
  return {
    name,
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
  await pressControl(page, 'Reply')
  await fillField(page, 'Message', 'Hi Amara, could you send us a photo?')
  await page.evaluate(() => {
    for (const [key, text] of Object.entries<string>(localStorage)) {
      if (key.endsWith('/seen'))
        localStorage.setItem(key, text.replace(/"seenAt":\d+/, '"seenAt":0'))
    }
  })
  await page.reload()
  await openSampleTicket(page)
  await pressControl(page, 'Finish reply')
  await pressControl(page, 'Send')
}

export const scenes: Scene[] = [
  createListScene('tickets'),
  createListScene('ticket-filters', 'Filter tickets'),
  createListScene('ticket-new', 'New ticket'),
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
  createTicketScene('ticket-note', 'Add note'),
  createTicketScene('ticket-reply', 'Reply', 'Saved replies', 'Damaged in transit'),
  createTicketScene('ticket-reply-saved', 'Reply', 'Saved replies'),
  createTicketScene('ticket-reply-attach', 'Reply', 'Add Cc or Bcc', 'Attach'),
  { name: 'ticket-reply-unseen', needsRecords: true, open: openUnseenMessages },
  createTicketScene('ticket-attachment', 'Open crack.jpg'),
]
