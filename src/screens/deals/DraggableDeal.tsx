import { createContext, use, useCallback, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useAnimatedRef } from 'react-native-reanimated'
import type { Deal, DealStage } from '@domain/deals/records'
import { opacities } from '@/theme'
import type { DealDrag } from './useDealDrag'
import { useDragGesture } from './useDragGesture'
import type { MoveDeal } from './useMoveDeal'

export const DraggedDealIdContext = createContext<string | null>(null)

interface DraggableDealProps {
  deal: Deal
  drag: DealDrag
  onDrop: MoveDeal
  children: ReactNode
}

/** Starts a drag on a long press. The card stays in its column, dimmed, and `DragOverlay` moves. */
export function DraggableDeal({ deal, drag, onDrop, children }: DraggableDealProps): ReactElement {
  const isDragged = use(DraggedDealIdContext) === deal.id
  const cardView = useAnimatedRef<View>()
  const dropOnStage = useCallback((stage: DealStage) => onDrop(deal, stage), [deal, onDrop])
  const gesture = useDragGesture(drag, deal.id, cardView, dropOnStage)
  return (
    <GestureDetector gesture={gesture}>
      <View style={isDragged && styles.dimmed}>
        <View ref={cardView} collapsable={false}>
          {children}
        </View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  dimmed: { opacity: opacities.disabled },
})
