import { screen, waitFor } from '@testing-library/react-native'

/** Waits until the card or row `label` announces `expectedText` as its value. */
export function expectAccessibilityValue(label, expectedText, role = 'button') {
  return waitFor(() =>
    expect(screen.getByRole(role, { name: label })).toHaveAccessibilityValue({
      text: expectedText,
    }),
  )
}

/** The labels of the rows that match `pattern`, from the top. */
export function listRowLabels(pattern) {
  return screen
    .queryAllByRole('button', { name: pattern })
    .map((row) => row.props.accessibilityLabel)
}
