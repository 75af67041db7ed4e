import { useMemo, useState, type ReactElement } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import type { RowOutcome, RowResult } from '@domain/dataTransfer/importRows'
import { Banner } from '@/components/Banner'
import { Chip, ChipGroup } from '@/components/Chip'
import { Stack } from '@/components/Stack'
import { spacing } from '@/theme'
import type { ImportPlan } from './importPlan'
import { RowResultCard } from './RowResultCard'

type ResultFilter = RowOutcome | 'warned'

const FILTERS: { filter: ResultFilter; previewLabel: string; doneLabel: string }[] = [
  { filter: 'added', previewLabel: 'to add', doneLabel: 'added' },
  { filter: 'updated', previewLabel: 'to update', doneLabel: 'updated' },
  { filter: 'unchanged', previewLabel: 'unchanged', doneLabel: 'unchanged' },
  { filter: 'skipped', previewLabel: 'to skip', doneLabel: 'skipped' },
  { filter: 'warned', previewLabel: 'with a warning', doneLabel: 'with a warning' },
]

function matchesFilter({ outcome, warnings }: RowResult, filter: ResultFilter): boolean {
  return filter === 'warned' ? warnings.length > 0 : outcome === filter
}

interface ImportResultsProps {
  plan: ImportPlan
  fileCard: ReactElement
}

/** A file's rows, by what the import does with them. */
export function ImportResults({ plan, fileCard }: ImportResultsProps): ReactElement {
  const { results, stage, pendingRows } = plan
  const [selectedFilter, setSelectedFilter] = useState<ResultFilter>()
  const groups = useMemo(
    () =>
      FILTERS.map((group) => ({
        ...group,
        results: results.filter((result) => matchesFilter(result, group.filter)),
      })).filter((group) => group.results.length > 0),
    [results],
  )
  const selectedGroup = groups.find(({ filter }) => filter === selectedFilter) ?? groups[0]

  const header = (
    <Stack gap="sm">
      {stage === 'done' && (
        <Banner tone="green" icon="checkmark-circle" message="The import is complete." />
      )}
      {stage === 'preview' && pendingRows.length === 0 && (
        <Banner tone="blue" icon="information-circle" message="This file changes nothing." />
      )}
      {fileCard}
      <ChipGroup>
        {groups.map((group) => (
          <Chip
            key={group.filter}
            role="radio"
            label={`${group.results.length.toLocaleString()} ${stage === 'done' ? group.doneLabel : group.previewLabel}`}
            isSelected={group === selectedGroup}
            onPress={() => setSelectedFilter(group.filter)}
          />
        ))}
      </ChipGroup>
    </Stack>
  )

  return (
    <FlatList
      data={selectedGroup?.results}
      keyExtractor={(result) => String(result.lineNumber)}
      renderItem={({ item }) => <RowResultCard result={item} />}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
})
