import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import { radii, sizes, spacing, tones, type Tone } from '@/theme'
import type { SheetAction } from './ActionSheet'
import { Deferred } from './Deferred'
import { Icon } from './Icon'
import { Row } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface RowAction extends SheetAction {
  tone: Tone
  /** Gives whether the change was queued. */
  onPress: () => Promise<boolean> | boolean
}

interface SwipeActionsProps {
  /** Names the row in each action's label. */
  subject: string
  leftActions: RowAction[]
  rightActions: RowAction[]
  isEnabled: boolean
  children: ReactNode
}

/** A swipe to the right reveals `leftActions`, and one to the left `rightActions`. */
export function SwipeActions({
  subject,
  leftActions,
  rightActions,
  isEnabled,
  children,
}: SwipeActionsProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null)
  const [isLeftOpen, setIsLeftOpen] = useState(false)

  useEffect(() => {
    if (!isEnabled) swipeable.current?.close()
  }, [isEnabled])

  function renderAction({ label, icon, tone, onPress }: RowAction): ReactElement {
    return (
      <Touchable
        key={label}
        label={`${label}: ${subject}`}
        style={[styles.action, { backgroundColor: tones[tone].tint }]}
        onPress={() => {
          swipeable.current?.close()
          void onPress()
        }}
      >
        <Icon name={icon} color={tone} />
        <Text variant="badge" color={tone} isCentered>
          {label}
        </Text>
      </Touchable>
    )
  }

  return (
    <View>
      <Swipeable
        ref={swipeable}
        enabled={isEnabled}
        overshootLeft={false}
        overshootRight={false}
        onSwipeableWillOpen={(direction) => setIsLeftOpen(direction === SwipeDirection.RIGHT)}
        onSwipeableCloseStartDrag={() => setIsLeftOpen(false)}
        onSwipeableWillClose={() => setIsLeftOpen(false)}
        renderLeftActions={() =>
          isEnabled && (
            <Row aria-hidden={isLeftOpen} style={[styles.leftActions, isLeftOpen && styles.hidden]}>
              <Deferred>{leftActions.map(renderAction)}</Deferred>
            </Row>
          )
        }
        renderRightActions={() =>
          isEnabled && (
            <Row style={styles.rightActions}>
              <Deferred>{rightActions.map(renderAction)}</Deferred>
            </Row>
          )
        }
      >
        {children}
      </Swipeable>
      {/* Swipeable covers its left side with its transparent right one, which gets Android's taps. */}
      {isLeftOpen && (
        <Row style={[styles.leftActions, styles.overlay]}>{leftActions.map(renderAction)}</Row>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  leftActions: { alignItems: 'stretch', paddingRight: spacing.sm },
  overlay: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  hidden: { opacity: 0 },
  rightActions: { alignItems: 'stretch', paddingLeft: spacing.sm },
  action: {
    minWidth: sizes.logo,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.xl,
  },
})
