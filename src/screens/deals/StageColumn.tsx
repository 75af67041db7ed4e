import { useDeferredValue, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import type { Deal } from '@domain/deals/records'
import type { EmptyStateProps } from '@/components/EmptyState'
import { RecordList } from '@/components/RecordList'
import { colors, radii, tones } from '@/theme'
import { isInitiallyVisible } from './boardGeometry'
import { StageHeader } from './StageHeader'
import { STAGE_LABELS } from './stageLabels'
import type { DealDrag } from './useDealDrag'
import type { PipelineColumn } from './usePipelineColumns'

const HIGHLIGHT_DURATION_MS = 120
/** Cards are taller than rows, so these fill a column on the tallest phone. */
const INITIAL_CARD_COUNT = 6

interface StageColumnProps {
  column: PipelineColumn
  drag: DealDrag
  renderDeal: (deal: Deal) => ReactElement
}

export function StageColumn({ column, drag, renderDeal }: StageColumnProps): ReactElement {
  const { stage, list, totals } = column
  const { targetStage, geometry } = drag
  // The cards of an off-screen column mount in a second, non-blocking render.
  const isListMounted = useDeferredValue(true, isInitiallyVisible(geometry, stage))
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(targetStage.get() === stage ? 1 : 0, { duration: HIGHLIGHT_DURATION_MS }),
  }))
  const empty: EmptyStateProps = {
    icon: STAGE_LABELS[stage].icon,
    title: 'No deals here',
    explanation: 'Touch and hold a deal, then drag it here.',
  }
  return (
    <View style={[styles.column, { width: geometry.columnWidth }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.highlight, highlightStyle]} />
      <StageHeader stage={stage} totals={totals} />
      {isListMounted && (
        <RecordList
          list={list}
          renderRow={renderDeal}
          empty={empty}
          initialRowCount={INITIAL_CARD_COUNT}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  column: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.xl },
  highlight: {
    borderWidth: 2,
    borderColor: tones.blue.accent,
    borderRadius: radii.xl,
    backgroundColor: tones.blue.tint,
  },
})
