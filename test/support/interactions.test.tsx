import { fireEvent, render, screen } from '@testing-library/react-native'
import { Pressable, View } from 'react-native'
import { fireOnElement } from './interactions'

it('presses the replacement of a control that unmounts before its query resolves', async () => {
  const onPress = jest.fn()
  render(<Pressable key="first" aria-label="Edit" />, { wrapper: View })
  async function findAndReplace() {
    const control = await screen.findByLabelText('Edit')
    screen.rerender(<Pressable key="second" aria-label="Edit" onPress={onPress} />)
    return control
  }

  await fireOnElement(findAndReplace, fireEvent.press)

  expect(onPress).toHaveBeenCalledTimes(1)
})
