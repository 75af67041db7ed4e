import type { ReactElement } from 'react'
import { Linking } from 'react-native'
import { getNotificationPrefId } from '@domain/push/preferences'
import { notificationPrefsQuery } from '@domain/push/queries'
import {
  notificationPrefCollection,
  pushTypeSchema,
  type NotificationPref,
  type PushType,
} from '@domain/push/records'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { SwitchRow } from '@/components/SwitchRow'
import { showError } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecordList } from '@/store/hooks/useRecordList'
import { useSession } from '@/store/hooks/useSession'
import { QuietHoursCard } from './QuietHoursCard'
import { useIsPushDenied } from './useIsPushDenied'

const TYPE_LABELS: Record<PushType, { label: string; description: string }> = {
  chat: { label: 'Chat messages', description: 'From customers, by SMS and in your team chats' },
  newTicket: { label: 'New tickets', description: 'Unassigned, or assigned to you' },
  customerReply: { label: 'Customer replies', description: 'On your tickets and unassigned ones' },
  paidOrder: { label: 'Paid orders', description: 'When the storefront reports a payment' },
  taskAssigned: { label: 'Assigned tasks', description: 'When a colleague gives you a task' },
  deliveryFailure: { label: 'Failures', description: 'When something you sent or connected fails' },
}

export function NotificationSettingsScreen(): ReactElement {
  const session = useSession()
  const { userId } = session
  const { id: businessId, name: businessName } = useBusiness()
  const { records, status } = useRecordList(notificationPrefsQuery({ businessId, userId }))
  const [pref] = records
  const isDenied = useIsPushDenied()
  if (!pref && status !== 'ready')
    return <RecordUnavailableScreen title="Notifications" status={status} />

  function savePref(fields: Partial<NotificationPref>): void {
    const id = getNotificationPrefId(businessId, userId)
    session
      .saveOwnDocument(businessId, notificationPrefCollection, id, { ...fields, userId })
      .catch(showError)
  }

  return (
    <Screen title="Notifications" subtitle={businessName}>
      <ScrollContent>
        {isDenied && (
          <Banner
            tone="amber"
            icon="notifications-off"
            message="Notifications are turned off for Tilldesk on this phone."
            action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
          />
        )}
        <Section title="Notify me about">
          <Card>
            {pushTypeSchema.options.map((type) => (
              <SwitchRow
                key={type}
                {...TYPE_LABELS[type]}
                value={pref?.[type] ?? true}
                onChange={(isEnabled) => savePref({ [type]: isEnabled })}
              />
            ))}
          </Card>
        </Section>
        <Section title="Schedule">
          <QuietHoursCard
            hours={pref?.quietHours ?? null}
            onChange={(quietHours) => savePref({ quietHours })}
          />
        </Section>
      </ScrollContent>
    </Screen>
  )
}
