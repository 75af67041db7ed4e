import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { EmailThread } from '@domain/inbox/records'
import { IconButton } from '@/components/IconButton'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { sizes, spacing } from '@/theme'
import { useThreadActions } from './useThreadActions'

interface SelectionBarProps {
  /** Every thread of the list. */
  threads: EmailThread[]
  selectedIds: string[]
  /** Undefined ends selection mode. */
  onChange: (ids: string[] | undefined) => void
}

export function SelectionBar({ threads, selectedIds, onChange }: SelectionBarProps): ReactElement {
  const selectedThreads = threads.filter(({ id }) => selectedIds.includes(id))
  const { mark, move, remove } = useThreadActions(selectedThreads)
  return (
    <Row gap="none" style={styles.bar}>
      <IconButton label="Cancel selection" icon="close" onPress={() => onChange(undefined)} />
      <Text variant="label" aria-live="polite" numberOfLines={1} isFlexible>
        {selectedThreads.length} selected
      </Text>
      <IconButton
        label="Select all"
        icon="checkmark-done"
        isDisabled={selectedThreads.length === threads.length}
        onPress={() => onChange(threads.map(({ id }) => id))}
      />
      {[mark, move, remove].map(({ label, icon, isDestructive, onPress }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          color={isDestructive ? 'red' : 'primary'}
          isDisabled={selectedThreads.length === 0}
          onPress={async () => {
            if (await onPress()) onChange(undefined)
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
