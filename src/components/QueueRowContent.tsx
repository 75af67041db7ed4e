import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '@/theme'
import type { BadgeProps } from './Badge'
import { CountBadge } from './CountBadge'
import { Row, Stack } from './Stack'
import { Text } from './Text'

/** The padding of a queue's card. With it, seven rows fit a phone. */
export const QUEUE_CARD_PADDING = { paddingHorizontal: spacing.md, paddingVertical: spacing.sm }

interface QueueRowContentProps {
  /** An `Avatar` or an `IconTile`. */
  picture?: ReactNode
  title: string
  titleLineCount?: number
  /** At the end of the first line. */
  age: string
  detail: string
  /** Short states at the end of the second line. */
  marks?: BadgeProps[]
  unreadCount?: number
  isUnread?: boolean
}

/** The two lines of a row in a queue. The surrounding control's label must include all of them. */
export function QueueRowContent({
  picture,
  title,
  titleLineCount = 1,
  age,
  detail,
  marks = [],
  unreadCount = 0,
  isUnread = unreadCount > 0,
}: QueueRowContentProps): ReactElement {
  return (
    <Row gap="md">
      {picture}
      <Stack gap="none" isFlexible>
        <Row>
          <Text variant="label" numberOfLines={titleLineCount} isFlexible>
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {age}
          </Text>
        </Row>
        <Row style={styles.secondLine}>
          <Text
            variant="caption"
            color={isUnread ? 'primary' : 'secondary'}
            numberOfLines={1}
            isFlexible
          >
            {detail}
          </Text>
          {marks.map(({ label, tone }) => (
            <Text key={label} variant="badge" color={tone} numberOfLines={1}>
              {label}
            </Text>
          ))}
          <CountBadge count={unreadCount} />
        </Row>
      </Stack>
    </Row>
  )
}

const styles = StyleSheet.create({
  secondLine: { minHeight: spacing.xl },
})
