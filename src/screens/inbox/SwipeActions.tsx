import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { formatThreadSubject } from '@domain/inbox/labels'
import type { EmailThread } from '@domain/inbox/records'
import { Icon } from '@/components/Icon'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { radii, sizes, spacing, tones, type Tone } from '@/theme'
import { useThreadActions, type ThreadAction } from './useThreadActions'

interface SwipeActionsProps {
  thread: EmailThread
  isEnabled: boolean
  children: ReactNode
}

/** A swipe to the right reveals read or unread, and one to the left Archive and Delete. */
export function SwipeActions({ thread, isEnabled, children }: SwipeActionsProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null)
  const { mark, move, remove } = useThreadActions([thread])

  useEffect(() => {
    if (!isEnabled) swipeable.current?.close()
  }, [isEnabled])

  function renderAction({ label, icon, onPress }: ThreadAction, tone: Tone): ReactElement {
    return (
      <Touchable
        label={`${label}: ${formatThreadSubject(thread)}`}
        style={[styles.action, { backgroundColor: tones[tone].tint }]}
        onPress={() => {
          swipeable.current?.close()
          void onPress()
        }}
      >
        <Icon name={icon} size={sizes.largeIcon} color={tone} />
        <Text variant="badge" color={tone} isCentered>
          {label}
        </Text>
      </Touchable>
    )
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() =>
        isEnabled && <Row style={styles.leftActions}>{renderAction(mark, 'blue')}</Row>
      }
      renderRightActions={() =>
        isEnabled && (
          <Row style={styles.rightActions}>
            {renderAction(move, 'green')}
            {renderAction(remove, 'red')}
          </Row>
        )
      }
    >
      {children}
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  leftActions: { alignItems: 'stretch', paddingRight: spacing.sm },
  rightActions: { alignItems: 'stretch', paddingLeft: spacing.sm },
  action: {
    width: sizes.logo,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.xl,
  },
})
