import { useEffect, useEffectEvent } from 'react'
import { Alert } from 'react-native'

/** Text that another screen offers to a composer, such as an accepted AI draft. */
export interface Suggestion {
  text: string | undefined
  /** Clears `text`, so that the same text can be offered again. */
  onHandled: () => void
}

/** Puts a suggestion into an empty composer, and asks first if the user has typed something. */
export function useSuggestedText(
  suggestion: Suggestion | undefined,
  getText: () => string,
  setText: (text: string) => void,
): void {
  const offerText = useEffectEvent((text: string) => {
    suggestion?.onHandled()
    const typedText = getText().trim()
    if (typedText === '' || typedText === text.trim()) return setText(text)
    Alert.alert('Replace what you wrote?', 'You can also add the draft below your own text.', [
      { text: 'Keep mine', style: 'cancel' },
      { text: 'Add below', onPress: () => setText(`${typedText}\n\n${text}`) },
      { text: 'Replace', style: 'destructive', onPress: () => setText(text) },
    ])
  })

  const suggestedText = suggestion?.text
  useEffect(() => {
    if (suggestedText !== undefined) offerText(suggestedText)
  }, [suggestedText])
}
