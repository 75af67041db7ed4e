import { useEffect, useMemo } from 'react'
import type { View } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { measure, type AnimatedRef } from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'
import type { DealStage } from '@domain/deals/records'
import { playImpactHaptic } from '@/services/haptics'
import { findStageAt } from './boardGeometry'
import type { DealDrag } from './useDealDrag'

const LONG_PRESS_MS = 300

function endDrag({ position, setDraggedId }: DealDrag, dealId: string): void {
  'worklet'
  if (position.get()?.dealId !== dealId) return
  position.set(null)
  scheduleOnRN(setDraggedId, null)
}

/** The long press and pan of one card. Its callbacks are worklets. */
export function useDragGesture(
  drag: DealDrag,
  dealId: string,
  cardView: AnimatedRef<View>,
  onDrop: (stage: DealStage) => void,
): PanGesture {
  // A colleague's change can unmount the card during a drag, and then its gesture never finalizes.
  useEffect(() => () => scheduleOnUI(endDrag, drag, dealId), [drag, dealId])

  return useMemo(() => {
    const { geometry, boardView, scrollOffset, position, setDraggedId } = drag
    return Gesture.Pan()
      .withTestId(`drag/${dealId}`)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(({ absoluteX }) => {
        const card = measure(cardView)
        const board = measure(boardView)
        if (!card || !board || position.get() !== null) return
        position.set({
          dealId,
          origin: { x: card.pageX - board.pageX, y: card.pageY - board.pageY, width: card.width },
          translationX: 0,
          translationY: 0,
          pointerX: absoluteX,
        })
        scheduleOnRN(setDraggedId, dealId)
        scheduleOnRN(playImpactHaptic)
      })
      .onUpdate(({ absoluteX, translationX, translationY }) => {
        const current = position.get()
        if (current?.dealId !== dealId) return
        position.set({ ...current, translationX, translationY, pointerX: absoluteX })
      })
      .onEnd(({ absoluteX }, isReleased) => {
        const stage = findStageAt(geometry, scrollOffset.get() + absoluteX)
        if (isReleased && stage && position.get()?.dealId === dealId) scheduleOnRN(onDrop, stage)
      })
      .onFinalize(() => endDrag(drag, dealId))
  }, [drag, dealId, cardView, onDrop])
}
