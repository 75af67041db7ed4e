import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { UnansweredThread } from '@domain/orderThreads/unansweredThreads'
import { Icon } from '@/components/Icon'
import { Row, Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { openRecord, RECORD_KINDS } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { radii, sizes, spacing, tones } from '@/theme'

interface UnansweredNoticeProps {
  threads: UnansweredThread[]
}

export function UnansweredNotice({ threads }: UnansweredNoticeProps): ReactElement | null {
  const navigation = useAppNavigation()
  if (threads.length === 0) return null
  return (
    <Stack gap="none" style={styles.notice}>
      <Text role="alert" variant="label" color="amber">
        The customer is waiting for an answer
      </Text>
      {threads.map((thread) => {
        const { label, icon } = RECORD_KINDS[thread.kind]
        return (
          <Touchable
            key={thread.id}
            label={`${label}: ${thread.preview}`}
            onPress={() => openRecord(navigation, thread)}
          >
            <Row>
              <Icon name={icon} size={sizes.smallIcon} color="amber" />
              <Text numberOfLines={1} isFlexible>
                {thread.preview || label}
              </Text>
              <Icon name="chevron-forward" size={sizes.smallIcon} color="amber" />
            </Row>
          </Touchable>
        )
      })}
    </Stack>
  )
}

const styles = StyleSheet.create({
  notice: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: tones.amber.tint,
  },
})
