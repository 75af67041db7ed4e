import { act, render, screen, within } from '@testing-library/react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { SwipeActions } from './SwipeActions'

const READ_ACTION = { label: 'Read', icon: 'mail', tone: 'blue', onPress: () => true }

it('moves an open left action out from under the layer of the right actions', () => {
  render(<SwipeActions subject="Quote" leftActions={[READ_ACTION]} rightActions={[]} isEnabled />)
  const swipeable = screen.UNSAFE_getByType(Swipeable)

  act(() => swipeable.props.onSwipeableWillOpen('right'))

  expect(within(swipeable).queryByRole('button')).toBeNull()
  expect(screen.getByRole('button', { name: 'Read: Quote' })).toBeOnTheScreen()
})
