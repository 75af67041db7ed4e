import { screen, waitFor } from '@testing-library/react-native'
import { runCommand } from '@dev/client/callables'
import { readStoredRecord } from '@dev/client/database'
import { aiRunCollection } from '@domain/ai/records'
import { ticketCollection } from '@domain/tickets/records'
import { createAiBusiness, insertThread, runAiTool, scriptAiResponse } from '../support/ai'
import { createTestAgent } from '../support/builders'
import { pressAlertButton, fillField, openSection, pressControl } from '../support/interactions'
import { launchIntoBusiness } from '../support/TestPhone'

const MESSAGES = [{ text: 'My mug is broken.' }]

let business

async function launchIntoAiCenter(user = business.owner) {
  const phone = await launchIntoBusiness(user)
  await openSection('Work', 'AI Center')
  return phone
}

function removeConnection() {
  return runCommand(business.owner, business.id, 'removeConnection', { kind: 'ai' })
}

beforeEach(async () => {
  business = await createAiBusiness()
})

it('summarises a mail thread that is chosen in the picker', async () => {
  await insertThread(business, 'email', MESSAGES, { subject: 'Wholesale prices' })
  await scriptAiResponse(business, { content: 'They want a price list.' })
  await launchIntoAiCenter()

  await pressControl('Summarise')
  await pressControl('Inbox', 'radio')
  await pressControl('Wholesale prices')

  expect(await screen.findByLabelText('Summary')).toHaveDisplayValue('They want a price list.')
})

it('applies a suggested priority only when the user confirms it', async () => {
  const { id } = await insertThread(business, 'ticket', MESSAGES)
  const readPriority = async () => (await readStoredRecord(ticketCollection, id)).priority
  await scriptAiResponse(business, { content: '{"priority":"urgent","reason":"A gift."}' })
  await launchIntoAiCenter()
  await pressControl('Suggest priority')
  await pressControl('Broken mug')
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('A gift.')
  expect(await readPriority()).toBe('normal')

  await pressControl('Set priority to Urgent')

  await waitFor(async () => expect(await readPriority()).toBe('urgent'))
})

it('asks before a draft replaces text that was typed into a chat', async () => {
  await insertThread(business, 'chat', MESSAGES)
  await scriptAiResponse(business, { content: 'So sorry!' })
  await launchIntoBusiness(business.owner)
  await openSection('Support', 'Chat')
  await pressControl(/^Casey Customer/)
  await fillField('Message', 'One moment')

  await pressControl('AI tools')
  await pressControl('Draft reply')
  await pressControl('Use in reply')
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('One moment')
  await pressAlertButton('Replace')

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('So sorry!')
})

it('keeps the edits of a result in the history, offline and after a restart', async () => {
  await runAiTool(business, 'dailyDigest')
  const phone = await launchIntoAiCenter()
  await pressControl(/^Daily digest:/)
  await fillField('Digest', 'My own words')

  await phone.goOffline()
  await phone.restart()
  await openSection('Work', 'AI Center')
  await pressControl(/^Daily digest:/)

  expect(await screen.findByLabelText('Digest')).toHaveDisplayValue('My own words')
})

it('shows a failure and keeps the edited text', async () => {
  await launchIntoAiCenter()
  await pressControl('Daily digest')
  await fillField('Digest', 'My own words')
  await scriptAiResponse(business, { status: 429 })

  await pressControl('Run again')
  await pressAlertButton('Replace')

  expect(await screen.findByText(/getting too many requests/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Digest')).toHaveDisplayValue('My own words')
})

it('runs a tool again after its first attempt has failed', async () => {
  await scriptAiResponse(business, { content: '' })
  await launchIntoAiCenter()
  await pressControl('Daily digest')
  await screen.findByText('The AI server gave an empty answer. Try again.')
  await scriptAiResponse(business, { content: 'A quiet day.' })

  await pressControl('Try again')

  expect(await screen.findByLabelText('Digest')).toHaveDisplayValue('A quiet day.')
})

it('deletes a result from the history', async () => {
  const { id } = await runAiTool(business, 'dailyDigest')
  await launchIntoAiCenter()
  await pressControl(/^Daily digest:/)

  await pressControl('Delete from history')
  await pressAlertButton('Delete')

  expect(await screen.findByText('No results yet')).toBeOnTheScreen()
  await waitFor(async () => expect(await readStoredRecord(aiRunCollection, id)).toBeUndefined())
})

it('deletes the result that is shown after Run again, and keeps the edited one', async () => {
  await runAiTool(business, 'dailyDigest')
  await launchIntoAiCenter()
  await pressControl(/^Daily digest:/)
  await fillField('Digest', 'My own words')
  await scriptAiResponse(business, { content: 'A second digest.' })
  await pressControl('Run again')
  await pressAlertButton('Replace')
  await screen.findByDisplayValue('A second digest.')

  await pressControl('Delete from history')
  await pressAlertButton('Delete')
  await pressControl(/^Daily digest:/)

  expect(await screen.findByLabelText('Digest')).toHaveDisplayValue('My own words')
})

it('leads the owner to set up a missing connection', async () => {
  await removeConnection()
  await launchIntoAiCenter()
  await pressControl('Daily digest')

  await pressControl('Set up AI')

  expect(await screen.findByLabelText('Model')).toBeOnTheScreen()
})

it('tells an agent to ask the owner for a missing connection', async () => {
  await removeConnection()

  await launchIntoAiCenter(await createTestAgent(business))

  expect(await screen.findByText(/^AI is not connected. Ask the owner/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Set up AI' })).toBeNull()
})
