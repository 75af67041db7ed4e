import { act, fireEvent, render, screen, within } from '@testing-library/react-native'
import { Modal, Platform } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { showSuccess, showWarning } from '@/services/notices'
import { Sheet } from './Sheet'
import { ToastHost } from './ToastHost'

function createApp({ isSheetOpen }) {
  return (
    <>
      <ToastHost />
      <Sheet title="New member" isOpen={isSheetOpen} onClose={jest.fn()} />
    </>
  )
}

describe('on Android', () => {
  let platform

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android')
    render(createApp({ isSheetOpen: true }))
  })
  afterEach(() => platform.restore())

  it('shows a toast inside the open sheet', () => {
    act(() => showWarning('Not saved'))

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen()
  })

  it('keeps a toast when its sheet closes', () => {
    act(() => showSuccess('Resolved'))

    screen.rerender(createApp({ isSheetOpen: false }))

    expect(screen.getByText('Resolved')).toBeOnTheScreen()
  })

  it('does not offer a used Undo again when its sheet closes', async () => {
    act(() => showSuccess('Resolved', { label: 'Undo', onPress: jest.fn() }))
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Undo' })))

    screen.rerender(createApp({ isSheetOpen: false }))

    expect(screen.queryByText('Resolved')).toBeNull()
  })

  it('keeps toasts above the keyboard', () => {
    useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }))

    screen.rerender(<ToastHost />)

    expect(screen.root).toHaveStyle({ bottom: 300 })
  })
})
