import { Alert, type AlertButton } from 'react-native'

interface Choice<Value> extends Pick<AlertButton, 'text' | 'style'> {
  value: Value
}

/** Asks in the system's dialog, which takes two choices on Android. Undefined if it is dismissed. */
export function askChoice<Value>(
  title: string,
  message: string,
  choices: Choice<Value>[],
): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const dismiss = (): void => resolve(undefined)
    const buttons = choices.map(({ value, ...button }) => ({
      ...button,
      onPress: () => resolve(value),
    }))
    Alert.alert(
      title,
      message,
      [{ text: 'Go back', style: 'cancel', onPress: dismiss }, ...buttons],
      {
        cancelable: true,
        onDismiss: dismiss,
      },
    )
  })
}
