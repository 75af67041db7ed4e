import { useCallback, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedRef, useAnimatedStyle } from 'react-native-reanimated'
import type { Deal, DealStage } from '@domain/deals/records'
import { opacities } from '@/theme'
import type { DealDrag } from './useDealDrag'
import { useDragGesture } from './useDragGesture'
import type { MoveDeal } from './useMoveDeal'

interface DraggableDealProps {
  deal: Deal
  drag: DealDrag
  onDrop: MoveDeal
  children: ReactNode
}

/** Starts a drag on a long press. The card stays in its column, dimmed, and `DragOverlay` moves. */
export function DraggableDeal({ deal, drag, onDrop, children }: DraggableDealProps): ReactElement {
  const { position } = drag
  const dealId = deal.id
  const cardView = useAnimatedRef<View>()
  const dropOnStage = useCallback((stage: DealStage) => onDrop(deal, stage), [deal, onDrop])
  const gesture = useDragGesture(drag, dealId, cardView, dropOnStage)
  const dimmedStyle = useAnimatedStyle(() => ({
    opacity: position.get()?.dealId === dealId ? opacities.disabled : 1,
  }))
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={dimmedStyle}>
        <View ref={cardView} collapsable={false}>
          {children}
        </View>
      </Animated.View>
    </GestureDetector>
  )
}
