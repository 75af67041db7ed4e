import type { ReactElement } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { useBusinesses } from '@/store/hooks/useBusinesses'
import { useOutboxEntries } from '@/store/hooks/useSession'
import { spacing } from '@/theme'
import { UnsentChangeCard } from './UnsentChangeCard'

export function UnsentChangesScreen(): ReactElement {
  const entries = useOutboxEntries()
  const { businesses } = useBusinesses()
  const businessNames = new Map(businesses.map(({ business }) => [business.id, business.name]))
  return (
    <Screen title="Unsent changes">
      <FlatList
        data={entries}
        renderItem={({ item }) => (
          <UnsentChangeCard entry={item} businessName={businessNames.get(item.businessId)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title="Everything is saved"
            explanation="Changes you make offline wait here until you are back online."
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
})
