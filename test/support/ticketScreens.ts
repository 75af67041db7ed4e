import { screen } from '@testing-library/react-native'
import { fillField, openSection, pressControl } from './interactions'

export async function openTicket(number = 1) {
  await openSection('Support', 'Tickets')
  await pressControl(new RegExp(`^Ticket #${number}:`))
}

/** Opens the ticket, and waits for the message from which a reply takes its recipients. */
export async function openReplyComposer(number = 1) {
  await openTicket(number)
  await screen.findAllByRole('button', { name: 'Reply to this message' })
}

export async function sendReply(body, buttonName = 'Send') {
  await fillField('Message', body)
  await pressControl(buttonName)
}

/** Changes the status, priority or assignee on the ticket screen. */
export async function chooseProperty(name, optionLabel) {
  await pressControl(name)
  await pressControl(optionLabel, 'radio')
}
