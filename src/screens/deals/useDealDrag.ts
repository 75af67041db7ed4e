import { useMemo, useState } from 'react'
import type { View } from 'react-native'
import {
  useAnimatedReaction,
  useAnimatedRef,
  useDerivedValue,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { DealStage } from '@domain/deals/records'
import { playSelectionHaptic } from '@/services/haptics'
import { findStageAt, type BoardGeometry } from './boardGeometry'

export interface DragPosition {
  dealId: string
  /** The card's frame when it was picked up, relative to the board. */
  origin: { x: number; y: number; width: number }
  translationX: number
  translationY: number
  /** Relative to the window, whose whole width the board takes. */
  pointerX: number
}

/** What the cards, the columns and the overlay share. It keeps its identity during a drag. */
export interface DealDrag {
  geometry: BoardGeometry
  boardView: AnimatedRef<View>
  scrollOffset: SharedValue<number>
  /** Null unless a card is being dragged. */
  position: SharedValue<DragPosition | null>
  targetStage: DerivedValue<DealStage | undefined>
  setDraggedId: (dealId: string | null) => void
}

/** The state of a drag. React renders when it starts and ends; all else is on the UI thread. */
export function useDealDrag(geometry: BoardGeometry): { drag: DealDrag; draggedId: string | null } {
  const [draggedId, setDraggedId] = useState<string | null>(null)
  const boardView = useAnimatedRef<View>()
  const scrollOffset = useSharedValue(0)
  const position = useSharedValue<DragPosition | null>(null)
  const targetStage = useDerivedValue(() => {
    const current = position.get()
    return current ? findStageAt(geometry, scrollOffset.get() + current.pointerX) : undefined
  })

  useAnimatedReaction(
    () => targetStage.get(),
    (stage, previousStage) => {
      if (stage && previousStage && stage !== previousStage) scheduleOnRN(playSelectionHaptic)
    },
  )

  const drag = useMemo(
    () => ({ geometry, boardView, scrollOffset, position, targetStage, setDraggedId }),
    [geometry, boardView, scrollOffset, position, targetStage],
  )
  return { drag, draggedId }
}
