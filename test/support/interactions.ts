import DateTimePicker from '@react-native-community/datetimepicker'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Alert } from 'react-native'

let tapCount = 0

/** The number of controls and dialog buttons that `run` presses. */
export async function countTaps(run) {
  const initialCount = tapCount
  await run()
  return tapCount - initialCount
}

/** Waits for the control with this label and role, and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false, busy: false })
  tapCount++
  await act(async () => fireEvent.press(control))
}

/** Much faster than `pressControl`, whose query by role takes long in a large tree. */
export async function pressLabel(label) {
  const control = await screen.findByLabelText(label)
  await act(async () => fireEvent.press(control))
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}

export async function openSection(tab, section) {
  await pressLabel(new RegExp(`^${tab} tab`))
  if (section) await pressControl(new RegExp(`^${section}`), 'tab')
}

/** Waits for a system dialog, presses its button `buttonText`, and returns the dialog's texts. */
export async function pressAlertButton(buttonText) {
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled())
  const [title, message, buttons] = Alert.alert.mock.lastCall
  Alert.alert.mockClear()
  tapCount++
  await act(async () => buttons.find(({ text }) => text === buttonText).onPress?.())
  return { title, message }
}

/** Opens the date or time field `label`, and chooses `date` in the system's picker. */
export async function pickDate(label, date) {
  await pressControl(label)
  await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date))
  await pressControl('Done')
}
