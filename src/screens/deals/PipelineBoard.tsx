import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedRef, useAnimatedScrollHandler } from 'react-native-reanimated'
import type { Deal } from '@domain/deals/records'
import { useDisclosure } from '@/components/useDisclosure'
import { playImpactHaptic } from '@/services/haptics'
import { spacing } from '@/theme'
import { BOARD_PADDING, calculateBoardGeometry, COLUMN_GAP, getStageOffset } from './boardGeometry'
import { DealCard } from './DealCard'
import { DraggableDeal, DraggedDealIdContext } from './DraggableDeal'
import { DragOverlay } from './DragOverlay'
import { MoveDealSheet } from './MoveDealSheet'
import { StageColumn } from './StageColumn'
import { useDealDrag } from './useDealDrag'
import { useEdgeScroll } from './useEdgeScroll'
import { useMoveDeal, type MoveDeal } from './useMoveDeal'
import type { PipelineColumn } from './usePipelineColumns'

interface PipelineBoardProps {
  columns: PipelineColumn[]
}

export function PipelineBoard({ columns }: PipelineBoardProps): ReactElement {
  const { width } = useWindowDimensions()
  const geometry = useMemo(() => calculateBoardGeometry(width), [width])
  const moveDeal = useMoveDeal()
  const { drag, draggedId } = useDealDrag(geometry)
  const { boardView, scrollOffset } = drag
  const draggedDeal = columns.flatMap(({ list }) => list.records).find(({ id }) => id === draggedId)
  const isDragging = draggedDeal !== undefined

  const scrollRef = useAnimatedRef<Animated.ScrollView>()
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x))
  useEdgeScroll(scrollRef, drag, isDragging)

  const [menuDeal, setMenuDeal] = useState<Deal>()
  const { onOpen: openMenu, ...menu } = useDisclosure()
  const openMoveMenu = useCallback(
    (deal: Deal) => {
      setMenuDeal(deal)
      openMenu()
    },
    [openMenu],
  )

  const dropDeal = useCallback<MoveDeal>(
    (deal, stage) => {
      playImpactHaptic()
      moveDeal(deal, stage)
      scrollRef.current?.scrollTo({ x: getStageOffset(geometry, stage) })
    },
    [moveDeal, scrollRef, geometry],
  )

  const renderDeal = useCallback(
    (deal: Deal) => (
      <DraggableDeal deal={deal} drag={drag} onDrop={dropDeal}>
        <DealCard deal={deal} onOpenMoveMenu={openMoveMenu} />
      </DraggableDeal>
    ),
    [drag, dropDeal, openMoveMenu],
  )

  return (
    <View ref={boardView} collapsable={false} style={styles.board}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        scrollEnabled={!isDragging}
        snapToInterval={geometry.columnStride}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        onScroll={trackScroll}
        contentContainerStyle={styles.columns}
      >
        <DraggedDealIdContext value={draggedId}>
          {columns.map((column) => (
            <StageColumn key={column.stage} column={column} drag={drag} renderDeal={renderDeal} />
          ))}
        </DraggedDealIdContext>
      </Animated.ScrollView>
      {draggedDeal && (
        <DragOverlay drag={drag}>
          <DealCard deal={draggedDeal} onOpenMoveMenu={openMoveMenu} />
        </DragOverlay>
      )}
      {menuDeal && <MoveDealSheet deal={menuDeal} {...menu} />}
    </View>
  )
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: BOARD_PADDING, paddingBottom: spacing.md },
})
