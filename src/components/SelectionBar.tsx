import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { sizes, spacing } from '@/theme'
import { IconButton } from './IconButton'
import { Row } from './Stack'
import type { RowAction } from './SwipeActions'
import { Text } from './Text'
import { listSelected, type Selection } from './useSelection'

interface SelectionBarProps<R> {
  /** Every record of the list. */
  records: R[]
  selection: Selection<R>
  actions: RowAction[]
}

export function SelectionBar<R extends { id: string }>({
  records,
  selection,
  actions,
}: SelectionBarProps<R>): ReactElement {
  const { setSelected } = selection
  const selectedCount = listSelected(selection, records).length
  return (
    <Row gap="none" style={styles.bar}>
      <IconButton label="Cancel selection" icon="close" onPress={() => setSelected(undefined)} />
      <Text variant="label" aria-live="polite" numberOfLines={1} isFlexible>
        {selectedCount} selected
      </Text>
      <IconButton
        label="Select all"
        icon="checkbox-outline"
        isDisabled={selectedCount === records.length}
        onPress={() => setSelected(records)}
      />
      {actions.map(({ label, icon, tone, onPress }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          color={tone}
          isDisabled={selectedCount === 0}
          onPress={async () => {
            if (await onPress()) setSelected(undefined)
          }}
        />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  // As high as the search bar that it replaces, so that the list does not move.
  bar: {
    minHeight: sizes.control,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
})
