import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { radii, tones } from '@/theme'
import type { DealDrag } from './useDealDrag'

const TILT_ANGLE = '2deg'

interface DragOverlayProps {
  drag: DealDrag
  children: ReactNode
}

/** The copy of the dragged card that follows the pointer, above columns that would clip it. */
export function DragOverlay({ drag: { position }, children }: DragOverlayProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const current = position.get()
    if (!current) return { opacity: 0 }
    return {
      opacity: 1,
      width: current.origin.width,
      transform: [
        { translateX: current.origin.x + current.translationX },
        { translateY: current.origin.y + current.translationY },
        { rotate: TILT_ANGLE },
      ],
    }
  })
  return (
    <Animated.View aria-hidden style={[styles.overlay, positionStyle]}>
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radii.xl,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: tones.blue.accent,
    pointerEvents: 'none',
  },
})
