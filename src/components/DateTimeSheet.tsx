import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { resolveTimeZone } from '@domain/core/values/timeZone'
import { spacing, tones } from '@/theme'
import { Button } from './Button'
import { Sheet, type SheetProps } from './Sheet'
import { Stack } from './Stack'

interface DateTimeSheetProps extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  mode: 'date' | 'time'
  /** A timestamp. The picker changes its date or its time, as seen in `timeZone`. */
  value: number
  /** Defaults to the device's. */
  timeZone?: string
  onSelect: (timestamp: number) => void
}

/** The system's picker: a dialog on Android, and inside a sheet on iOS. */
export function DateTimeSheet(props: DateTimeSheetProps): ReactElement | null {
  if (Platform.OS !== 'android') {
    return (
      <Sheet title={props.title} isOpen={props.isOpen} onClose={props.onClose}>
        <InlinePicker {...props} />
      </Sheet>
    )
  }
  return props.isOpen ? <PickerDialog {...props} /> : null
}

/** Opens the dialog once. The library's component resets it to `value` when a callback changes. */
function PickerDialog({ mode, value, timeZone, onSelect, onClose }: DateTimeSheetProps): null {
  const [initialDate] = useState(() => new Date(value))
  const closeDialog = useEffectEvent((selectedDate?: Date) => {
    onClose()
    if (selectedDate) onSelect(selectedDate.getTime())
  })

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      timeZoneName: timeZone && resolveTimeZone(timeZone),
      onValueChange: (_, selectedDate) => closeDialog(selectedDate),
      onDismiss: () => closeDialog(),
    })
    return () => void DateTimePickerAndroid.dismiss(mode)
  }, [mode, initialDate, timeZone])

  return null
}

function InlinePicker({
  mode,
  value,
  timeZone,
  onSelect,
  onClose,
}: DateTimeSheetProps): ReactElement {
  const [date, setDate] = useState(() => new Date(value))

  function confirmDate(): void {
    onClose()
    onSelect(date.getTime())
  }

  return (
    <Stack style={styles.content}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="dark"
        accentColor={tones.blue.accent}
        value={date}
        timeZoneName={timeZone && resolveTimeZone(timeZone)}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
      <Button label="Done" onPress={confirmDate} />
    </Stack>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  picker: { alignSelf: 'center' },
})
