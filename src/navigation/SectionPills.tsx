import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { CountBadge } from '@/components/CountBadge'
import { Icon } from '@/components/Icon'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useIsNarrowScreen } from '@/components/useIsNarrowScreen'
import { colors, radii, sizes, spacing } from '@/theme'
import type { Section } from './area'
import { appendUnreadCount } from './tabAccessibility'
import type { SectionId, UnreadCounts } from './tabs'

/** With more sections, icons would push the last pill off a phone's screen. */
const MAX_SECTION_COUNT_WITH_ICONS = 3

interface SectionPillsProps {
  sections: Section[]
  unreadCounts: UnreadCounts
  selectedId: SectionId
  onSelect: (sectionId: SectionId) => void
}

export function SectionPills({
  sections,
  unreadCounts,
  selectedId,
  onSelect,
}: SectionPillsProps): ReactElement {
  const hasIcons = !useIsNarrowScreen() && sections.length <= MAX_SECTION_COUNT_WITH_ICONS
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {sections.map(({ id, label, icon }) => {
        const isSelected = id === selectedId
        const unreadCount = unreadCounts[id] ?? 0
        const color = isSelected ? 'primary' : 'secondary'
        return (
          <Touchable
            key={id}
            role="tab"
            label={appendUnreadCount(label, unreadCount)}
            aria-selected={isSelected}
            onPress={() => onSelect(id)}
          >
            <Row gap="xs" style={[styles.pill, isSelected && styles.selectedPill]}>
              {hasIcons && <Icon name={icon} size={sizes.smallIcon} color={color} />}
              <Text variant="label" color={color}>
                {label}
              </Text>
              <CountBadge count={unreadCount} />
            </Row>
          </Touchable>
        )
      })}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedPill: { backgroundColor: colors.filledButton },
})
