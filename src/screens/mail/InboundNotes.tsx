import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { MailMessage } from '@domain/mail/records'
import { Banner } from '@/components/Banner'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { radii, spacing, tones } from '@/theme'

interface InboundNotesProps {
  message: MailMessage
}

/** What staff should know before they read a received mail: how it came, and what is missing. */
export function InboundNotes({ message }: InboundNotesProps): ReactElement {
  const { readNotice, forwarderComment, originalSender } = message
  return (
    <>
      {readNotice !== null && <Banner tone="amber" message={readNotice} />}
      {Boolean(forwarderComment) && (
        <Stack gap="xs" style={styles.comment}>
          <Text variant="caption" color="amber">
            Comment · not quoted in replies
          </Text>
          <Text>{forwarderComment}</Text>
        </Stack>
      )}
      {originalSender && (
        <Text variant="label" color="secondary">
          {forwarderComment === null ? 'Written by' : 'Forwarded message from'}{' '}
          {originalSender.name
            ? `${originalSender.name} (${originalSender.email})`
            : originalSender.email}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  comment: { padding: spacing.md, borderRadius: radii.lg, backgroundColor: tones.amber.tint },
})
