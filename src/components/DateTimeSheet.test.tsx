import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { DateTimeSheet } from './DateTimeSheet'

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation()
jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation()

function createSheet(onSelect) {
  return (
    <DateTimeSheet
      title="Due"
      mode="date"
      value={0}
      isOpen
      onClose={jest.fn()}
      onSelect={onSelect}
    />
  )
}

describe('on Android', () => {
  let platform

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android')
    openDialog.mockClear()
    render(createSheet(jest.fn()))
  })
  afterEach(() => platform.restore())

  it('does not reset the open dialog on a render', () => {
    screen.rerender(createSheet(jest.fn()))

    expect(openDialog).toHaveBeenCalledTimes(1)
  })

  it('passes the chosen date to the latest onSelect', () => {
    const onSelect = jest.fn()
    screen.rerender(createSheet(onSelect))

    openDialog.mock.lastCall[0].onValueChange({}, new Date(86_400_000))

    expect(onSelect).toHaveBeenCalledWith(86_400_000)
  })
})
