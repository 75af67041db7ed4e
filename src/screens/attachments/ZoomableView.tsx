import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5

interface ZoomableViewProps {
  children: ReactNode
}

/** Limits `offset` so that content of `size`, enlarged by `scale`, still covers the view. */
function clampOffset(offset: number, size: number, scale: number): number {
  'worklet'
  const maxOffset = (size * (scale - 1)) / 2
  return clamp(offset, -maxOffset, maxOffset)
}

/** Zooms its content with a pinch or a double tap, and pans it with a drag. */
export function ZoomableView({ children }: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions()
  const scale = useSharedValue(1)
  const offsetX = useSharedValue(0)
  const offsetY = useSharedValue(0)

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()))
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()))
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))
      }),
  )
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }))

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame}>
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
})
