import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { formatDate, formatTime } from '@domain/core/values/timeFormat'
import { DateTimeSheet } from '@/components/DateTimeSheet'
import { PickerButton } from '@/components/form/PickerButton'
import { Row } from '@/components/Stack'
import { useDisclosure } from '@/components/useDisclosure'

const FORMATTERS = { date: formatDate, time: formatTime }
/** At a font scale of 1. With larger text, the two pickers wrap onto separate lines. */
const MIN_WIDTHS = { date: 150, time: 120 }

interface DateTimeRowProps {
  /** Such as "Start", which gives the controls "Start date" and "Start time". */
  label: string
  value: number
  timeZone: string
  error: string | undefined
  onChange: (timestamp: number) => void
}

/** Edits a timestamp, as seen in `timeZone`, with a date picker and a time picker. */
export function DateTimeRow(props: DateTimeRowProps): ReactElement {
  return (
    <Row isWrapping style={styles.row}>
      <PartPicker {...props} mode="date" />
      <PartPicker {...props} mode="time" error={undefined} />
    </Row>
  )
}

function PartPicker({
  mode,
  label,
  value,
  timeZone,
  error,
  onChange,
}: DateTimeRowProps & { mode: 'date' | 'time' }): ReactElement {
  const sheet = useDisclosure()
  const { fontScale } = useWindowDimensions()
  const title = `${label} ${mode}`
  return (
    <View style={[styles.picker, { flexBasis: MIN_WIDTHS[mode] * fontScale }]}>
      <PickerButton
        label={title}
        valueText={FORMATTERS[mode](value, timeZone)}
        error={error}
        onPress={sheet.onOpen}
      />
      <DateTimeSheet
        {...sheet}
        title={title}
        mode={mode}
        value={value}
        timeZone={timeZone}
        onSelect={onChange}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  picker: { flexGrow: 1, flexShrink: 1 },
})
