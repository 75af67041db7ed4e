import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { ScrollContent } from '@/components/ScrollContent'
import { Row } from '@/components/Stack'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { spacing } from '@/theme'
import { PipelineBoard } from './PipelineBoard'
import { PipelineSummary } from './PipelineSummary'
import { usePipelineColumns } from './usePipelineColumns'

export function PipelineSection(): ReactElement {
  const navigation = useAppNavigation()
  const columns = usePipelineColumns()
  const isEmpty = columns.every(({ list }) => list.status === 'ready' && list.records.length === 0)
  const openEditor = (): void => navigation.navigate('DealEditor', {})
  return (
    <>
      <Row style={styles.header}>
        <PipelineSummary columns={columns} />
        <IconButton label="New deal" icon="add" isFilled onPress={openEditor} />
      </Row>
      {isEmpty ? (
        <ScrollContent>
          <EmptyState
            icon="trending-up-outline"
            title="No deals yet"
            explanation="Follow each wholesale order or larger sale from the first lead until it is won."
            action={{ label: 'Add a deal', onPress: openEditor }}
          />
        </ScrollContent>
      ) : (
        <PipelineBoard columns={columns} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
