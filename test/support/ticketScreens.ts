import { openSection, pressControl } from './interactions'

export async function openTicket(number = 1) {
  await openSection('Support', 'Tickets')
  await pressControl(new RegExp(`^Ticket #${number}:`))
}

export async function openReplyComposer(number = 1) {
  await openTicket(number)
  await pressControl(/^(Reply|Finish reply)$/)
}

/** Changes the status, priority or assignee on the ticket screen. */
export async function chooseProperty(name, optionLabel) {
  await pressControl(name)
  await pressControl(optionLabel, 'radio')
}
