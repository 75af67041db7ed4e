import { useRef, useState } from 'react'
import type { GestureResponderEvent, ViewProps } from 'react-native'

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

export interface BarSelection {
  selectedIndex: number | undefined
  /** Spread them into the view that holds the bars. */
  plotProps: ViewProps
}

/** Selects a bar by a tap, a drag or a screen reader's swipe. A second tap clears the selection. */
export function useBarSelection(barCount: number): BarSelection {
  const [selectedIndex, setSelectedIndex] = useState<number>()
  const plotWidth = useRef(1)
  const touchedIndex = useRef<number>(undefined)

  const clampIndex = (index: number): number => Math.max(0, Math.min(barCount - 1, index))
  const getBarIndex = ({ nativeEvent }: GestureResponderEvent): number =>
    clampIndex(Math.floor((nativeEvent.locationX / plotWidth.current) * barCount))

  const plotProps: ViewProps = {
    onLayout({ nativeEvent }) {
      plotWidth.current = nativeEvent.layout.width
    },
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      touchedIndex.current = getBarIndex(event)
      setSelectedIndex(touchedIndex.current === selectedIndex ? undefined : touchedIndex.current)
    },
    onResponderMove(event) {
      if (getBarIndex(event) === touchedIndex.current) return
      touchedIndex.current = getBarIndex(event)
      setSelectedIndex(touchedIndex.current)
    },
    // The touch became a scroll.
    onResponderTerminate: () => setSelectedIndex(undefined),
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction({ nativeEvent }) {
      const step = nativeEvent.actionName === 'increment' ? 1 : -1
      setSelectedIndex(clampIndex((selectedIndex ?? barCount) + step))
    },
  }
  return { selectedIndex, plotProps }
}
