import { screen, waitFor } from '@testing-library/react-native'
import { fillField, openSection, pressControl } from './interactions'

export async function openChatList(kindLabel = 'Members') {
  await openSection('Support', 'Chat')
  await pressControl(new RegExp(`^${kindLabel}`), 'radio')
}

/** Opens the conversation whose title starts with `title`, and waits for its history. */
export async function openConversation(title, kindLabel = 'Members') {
  await openChatList(kindLabel)
  await pressControl(new RegExp(`^${title}`))
  await screen.findAllByRole('heading', { name: /^(Today|Yesterday)$/ })
}

export async function typeAndSend(text) {
  await fillField('Message', text)
  await pressControl('Send')
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''))
}
