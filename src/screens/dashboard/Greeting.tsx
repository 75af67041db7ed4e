import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { getFirstName } from '@domain/core/values/text'
import { Icon } from '@/components/Icon'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { openSection } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useAttentionCount } from '@/screens/needsMe/useNeedsMe'
import { useMembership } from '@/store/hooks/useBusiness'
import { useNow } from '@/store/hooks/useNow'
import { radii, sizes, spacing, tones } from '@/theme'

function getSalutation(hour: number): string {
  if (hour >= 5 && hour < 12) return 'Good morning'
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening'
}

export function Greeting(): ReactElement {
  const navigation = useAppNavigation()
  const { displayName } = useMembership()
  const deviceHour = new Date(useNow()).getHours()
  const attentionCount = useAttentionCount()
  const attentionLabel = `${attentionCount} ${attentionCount === 1 ? 'needs' : 'need'} attention`
  return (
    <Row isWrapping style={styles.greeting}>
      <Stack accessible role="heading" gap="none" style={styles.salutation}>
        <Text color="secondary">{getSalutation(deviceHour)},</Text>
        <Text variant="largeTitle" numberOfLines={1}>
          {getFirstName(displayName)}
        </Text>
      </Stack>
      {attentionCount > 0 && (
        <Touchable label={attentionLabel} onPress={() => openSection(navigation, 'needsMe')}>
          <Row gap="xs" style={styles.pill}>
            <Icon name="alert-circle" color="amber" size={sizes.smallIcon} />
            <Text variant="label" color="amber">
              {attentionLabel}
            </Text>
          </Row>
        </Touchable>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  greeting: { justifyContent: 'space-between' },
  salutation: { flexShrink: 1 },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: tones.amber.tint,
  },
})
