import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import type { AwaySettings } from '@domain/core/tenancy/business'
import { hasSmtpConnection } from '@domain/mail/outgoingMail'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { TextField } from '@/components/form/TextField'
import { SwitchRow } from '@/components/SwitchRow'
import { useBusiness } from '@/store/hooks/useBusiness'

interface AwayReplyCardProps {
  control: Control<AwaySettings, unknown, AwaySettings>
}

export function AwayReplyCard({ control }: AwayReplyCardProps): ReactElement {
  const business = useBusiness()
  const {
    field: { value: isEnabled, onChange },
  } = useController({ control, name: 'isReplyEnabled' })
  return (
    <Card>
      <SwitchRow
        label="Send an automatic reply"
        description="To new tickets and chats outside your opening hours"
        value={isEnabled}
        onChange={onChange}
      />
      <TextField
        control={control}
        name="replyText"
        label="Message"
        hint="A customer gets it once a day at most, and stays in Needs me until you answer."
        multiline
      />
      {isEnabled && !hasSmtpConnection(business) && (
        <Banner
          tone="amber"
          message="Only chats get this reply until you connect a mailbox under Connections."
        />
      )}
    </Card>
  )
}
