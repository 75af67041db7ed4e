import { useCallback, useEffect } from 'react'
import type Animated from 'react-native-reanimated'
import {
  clamp,
  scrollTo,
  useFrameCallback,
  type AnimatedRef,
  type FrameInfo,
} from 'react-native-reanimated'
import { getEdgeScrollVelocity } from './boardGeometry'
import type { DealDrag } from './useDealDrag'

/** Scrolls the board on each frame in which a dragged card is near its left or right edge. */
export function useEdgeScroll(
  scrollRef: AnimatedRef<Animated.ScrollView>,
  { geometry, position, scrollOffset }: DealDrag,
  isDragging: boolean,
): void {
  const scrollAtEdge = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet'
      const current = position.get()
      if (!current || timeSincePreviousFrame === null) return
      const velocity = getEdgeScrollVelocity(geometry, current.pointerX, current.translationX)
      if (velocity === 0) return
      const distance = velocity * timeSincePreviousFrame
      const offset = clamp(scrollOffset.get() + distance, 0, geometry.maxScrollOffset)
      scrollOffset.set(offset)
      scrollTo(scrollRef, offset, 0, false)
    },
    [scrollRef, geometry, position, scrollOffset],
  )
  const frameCallback = useFrameCallback(scrollAtEdge, false)

  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging])
}
