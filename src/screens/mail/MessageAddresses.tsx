import type { ReactElement } from 'react'
import type { MailMessage } from '@domain/mail/records'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'

interface MessageAddressesProps {
  message: MailMessage
}

export function MessageAddresses({ message }: MessageAddressesProps): ReactElement {
  const lines = Object.entries({
    From: message.from,
    'Reply to': message.replyTo,
    To: message.to.join(', '),
    Cc: message.cc.join(', '),
    Bcc: message.bcc.join(', '),
  }).filter(([, addresses]) => Boolean(addresses))
  return (
    <Stack gap="none">
      {lines.map(([label, addresses]) => (
        <Text key={label} variant="caption" color="secondary" selectable>
          {label}: {addresses}
        </Text>
      ))}
    </Stack>
  )
}
