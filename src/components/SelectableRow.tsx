import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { sizes, spacing, tones, type Tone } from '@/theme'
import { TouchableCard } from './Card'
import { Icon } from './Icon'
import { QUEUE_CARD_PADDING } from './QueueRowContent'
import { Stack } from './Stack'

interface SelectableRowProps {
  label: string
  valueText: string
  edge?: Tone
  /** Undefined while the list is not in selection mode. */
  isSelected: boolean | undefined
  onOpen: () => void
  onToggle: () => void
  children: ReactNode
}

/** The card of a queue's row. A long press selects it. */
export function SelectableRow(props: SelectableRowProps): ReactElement {
  const { isSelected, onOpen, onToggle } = props
  const isSelecting = isSelected !== undefined
  return (
    <TouchableCard
      role={isSelecting ? 'checkbox' : 'button'}
      label={props.label}
      aria-checked={isSelected}
      aria-valuetext={props.valueText}
      edge={props.edge}
      style={[styles.card, isSelected && styles.selected]}
      onPress={isSelecting ? onToggle : onOpen}
      onLongPress={onToggle}
    >
      {isSelecting && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={sizes.largeIcon}
          color={isSelected ? 'blue' : 'secondary'}
        />
      )}
      <Stack isFlexible>{props.children}</Stack>
    </TouchableCard>
  )
}

const styles = StyleSheet.create({
  card: { ...QUEUE_CARD_PADDING, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selected: { borderColor: tones.blue.accent },
})
