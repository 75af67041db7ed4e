import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { ConflictDetail } from '@domain/core/refusal'
import { getMembershipId, membershipCollection } from '@domain/core/tenancy/membership'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import { radii, spacing, tones } from '@/theme'

interface ConflictDetailsProps {
  businessId: string
  details: ConflictDetail[]
}

/** What others changed or wrote after the author of a command last looked. */
export function ConflictDetails({ businessId, details }: ConflictDetailsProps): ReactElement {
  const memberships = useCollectionView(businessId, membershipCollection)

  function formatDetail({ text, userIds = [] }: ConflictDetail): string {
    const names = userIds.map(
      (userId) =>
        memberships.find(getMembershipId(businessId, userId))?.displayName ?? 'A colleague',
    )
    return [names.join(', '), text].filter(Boolean).join(': ') || 'None'
  }

  return (
    <Stack gap="sm" style={styles.details}>
      <Text variant="label" color="amber">
        What changed
      </Text>
      {details.map((detail, index) => (
        <Stack key={index} gap="xs">
          <Text variant="caption" color="secondary">
            {detail.label}
          </Text>
          <Text selectable>{formatDetail(detail)}</Text>
        </Stack>
      ))}
    </Stack>
  )
}

const styles = StyleSheet.create({
  details: { padding: spacing.md, borderRadius: radii.lg, backgroundColor: tones.amber.tint },
})
