import DateTimePicker from '@react-native-community/datetimepicker'
import { useState, type ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'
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
  if (!props.isOpen) return null
  return (
    <DateTimePicker
      mode={props.mode}
      value={new Date(props.value)}
      timeZoneName={props.timeZone}
      onDismiss={props.onClose}
      onValueChange={(_, date) => {
        props.onClose()
        props.onSelect(date.getTime())
      }}
    />
  )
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
        timeZoneName={timeZone}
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
