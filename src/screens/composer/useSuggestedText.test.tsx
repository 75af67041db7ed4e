import { renderHook } from '@testing-library/react-native'
import { pressAlertButton } from '@test/support/interactions'
import { useSuggestedText } from './useSuggestedText'

function offerSuggestion(typedText) {
  const field = { text: typedText }
  const suggestion = { text: 'Suggested', onHandled: jest.fn() }
  const setText = (text) => Object.assign(field, { text })
  renderHook(() => useSuggestedText(suggestion, () => field.text, setText))
  return field
}

it('fills an empty composer without asking', () => {
  expect(offerSuggestion('').text).toBe('Suggested')
})

it.each([
  ['Keep mine', 'Typed'],
  ['Add below', 'Typed\n\nSuggested'],
  ['Replace', 'Suggested'],
])('asks before it changes typed text, and applies "%s"', async (buttonText, expectedText) => {
  const field = offerSuggestion('Typed')

  await pressAlertButton(buttonText)

  expect(field.text).toBe(expectedText)
})
