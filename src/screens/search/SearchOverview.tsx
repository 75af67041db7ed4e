import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import type { RecordKind } from '@domain/core/records/recordLink'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ListGroup } from '@/components/ListGroup'
import { NO_MATCHES } from '@/components/ListPlaceholder'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { combineRequests } from '@/store/hooks/useRequest'
import { spacing } from '@/theme'
import type { SearchGroup } from './useSearchGroups'

interface SearchOverviewProps {
  groups: SearchGroup[]
  onSelectKind: (kind: RecordKind) => void
}

/** The best matches of each kind that has any, and the state of the search for older ones. */
export function SearchOverview({ groups, onSelectKind }: SearchOverviewProps): ReactElement {
  const { status, refresh } = combineRequests(groups.map(({ list }) => list))
  const matchingGroups = groups.filter(({ list }) => list.records.length > 0)
  const isEmpty = matchingGroups.length === 0
  const retry = { label: 'Try again', onPress: refresh }

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {status === 'error' && (
        <Banner tone="red" message="Older records could not be searched." action={retry} />
      )}
      {matchingGroups.map(({ kind, title, list, renderRow }) => (
        <Section key={kind} title={title}>
          <ListGroup>
            {list.records.map(renderRow)}
            {list.hasMore && (
              <Button
                variant="plain"
                label={`Show all ${title.toLowerCase()}`}
                onPress={() => onSelectKind(kind)}
              />
            )}
          </ListGroup>
        </Section>
      ))}
      {status === 'loading' && (
        <Text color="secondary" isCentered>
          Searching older records…
        </Text>
      )}
      {isEmpty && status === 'ready' && (
        <EmptyState {...NO_MATCHES} explanation="Check the spelling, or try fewer words." />
      )}
      {isEmpty && status === 'offline' && (
        <EmptyState
          icon="cloud-offline-outline"
          title="No matches on this phone"
          explanation="Older records are searched when you are back online."
        />
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
})
