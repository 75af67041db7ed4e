import { screen } from '@testing-library/react-native'
import { SEND_TIMEOUT_MS } from '@domain/chat/messageCommands'
import { createTestBusiness } from '../support/builders'
import { listMessageTexts, receiveChatMessage } from '../support/chat'
import { openConversation, typeAndSend } from '../support/chatScreens'
import { pressControl } from '../support/interactions'
import { launchIntoBusiness } from '../support/TestPhone'

it('shows an offline message as sending and then failed, and delivers it on Retry', async () => {
  const business = await createTestBusiness()
  const conversationId = await receiveChatMessage(business, 'Is it in stock?')
  const phone = await launchIntoBusiness(business.owner)
  await openConversation('Maria Member')

  await phone.goOffline()
  await typeAndSend('It is.')
  expect(screen.getByText('Sending')).toBeOnTheScreen()
  expect(await screen.findByText('Failed', {}, { timeout: 2 * SEND_TIMEOUT_MS })).toBeOnTheScreen()

  await phone.goOnline()
  await pressControl('Retry')
  expect(await screen.findByText('Sent')).toBeOnTheScreen()
  expect(await listMessageTexts(conversationId)).toEqual(['Is it in stock?', 'It is.'])
})
