import type { EmailThread } from './records'

export function formatThreadSubject({ subject }: EmailThread): string {
  return subject || '(no subject)'
}

export function formatThreadContact({ contactName, participants }: EmailThread): string {
  return contactName || participants[0] || 'Unknown sender'
}
