import type { ReactElement } from 'react'
import { truncateText } from '@domain/core/values/text'
import type { UnansweredThread } from '@domain/orderThreads/unansweredThreads'
import { Banner } from '@/components/Banner'
import { openRecord } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const MAX_PREVIEW_LENGTH = 80

interface UnansweredNoticeProps {
  threads: UnansweredThread[]
}

export function UnansweredNotice({ threads }: UnansweredNoticeProps): ReactElement[] {
  const navigation = useAppNavigation()
  return threads.map((thread) => (
    <Banner
      key={thread.id}
      tone="amber"
      icon="chatbubble-ellipses"
      message={`The customer is waiting for an answer: “${truncateText(thread.preview, MAX_PREVIEW_LENGTH)}”`}
      action={{
        label: 'Read',
        accessibilityLabel: 'Read the customer’s message',
        onPress: () => openRecord(navigation, thread),
      }}
    />
  ))
}
