import type { ReactElement } from 'react'
import { formatCount } from '@domain/core/values/text'
import { measureSms } from '@domain/sms/segments'
import { Text } from '@/components/Text'

interface ComposerCaptionProps {
  /** The draft of an SMS thread, whose segments are counted. */
  smsText?: string
  error?: string
}

export function ComposerCaption({ smsText, error }: ComposerCaptionProps): ReactElement | null {
  const parts = [error, smsText?.trim() && formatSmsSize(smsText.trim())].filter(Boolean)
  if (parts.length === 0) return null
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'red' : 'secondary'}
      isCentered
    >
      {parts.join(' · ')}
    </Text>
  )
}

function formatSmsSize(text: string): string {
  const { encoding, segmentCount, remainingCount } = measureSms(text)
  const size = `${formatCount(segmentCount, 'segment')} · ${remainingCount} left`
  return encoding === 'UCS-2' ? `${size} · has special characters` : size
}
