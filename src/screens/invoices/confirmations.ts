import type { Confirmation } from '@/services/notices'

export const CONFIRMATIONS = {
  send: {
    title: 'Send this invoice?',
    message: 'The member gets the PDF by email. After that, the invoice cannot be edited.',
    confirmLabel: 'Send',
    isDestructive: false,
  },
  markSent: {
    title: 'Mark as sent without an email?',
    message: 'You can share the PDF yourself. After that, the invoice cannot be edited.',
    confirmLabel: 'Mark as sent',
    isDestructive: false,
  },
  remind: {
    title: 'Send a reminder?',
    message: 'The member gets a short email with the amount, the due date and the PDF.',
    confirmLabel: 'Send',
    isDestructive: false,
  },
  markPaid: {
    title: 'Mark this invoice as paid?',
    message: 'A paid invoice is locked: it cannot be edited, voided or deleted.',
    confirmLabel: 'Mark as paid',
    isDestructive: false,
  },
  void: {
    title: 'Void this invoice?',
    message: 'It stays in your records with nothing due. The member is not notified.',
    confirmLabel: 'Void',
  },
  delete: {
    title: 'Delete this invoice?',
    message: 'Its number is not used again, which leaves a gap in your records.',
    confirmLabel: 'Delete',
  },
} satisfies Record<string, Confirmation>
