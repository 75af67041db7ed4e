import type { ParsedMail } from 'mailparser'
import type { MailMessage } from '@domain/mail/records'
import { getHeader } from './headers'

const AUTO_REPLY_PATTERNS_BY_HEADER = {
  'Auto-Submitted': /^(?!no\b)./i,
  'Return-Path': /^<\s*>$/,
  'X-Autoreply': /^(?!no\b)/i,
  'X-Autorespond': /^/,
  'X-MS-Exchange-Inbox-Rules-Loop': /^/,
  'X-Apple-Action': /^vacation/i,
  Precedence: /^auto[_-]?reply/i,
  // Read receipts and abuse reports.
  'Content-Type': /^multipart\/report/i,
}

export function classifyMail(mail: ParsedMail): MailMessage['kind'] {
  function matchesHeader(name: string, pattern: RegExp): boolean {
    const value = getHeader(mail, name)
    return value !== undefined && pattern.test(value)
  }

  const isAutomatic = Object.entries(AUTO_REPLY_PATTERNS_BY_HEADER).some(([name, pattern]) =>
    matchesHeader(name, pattern),
  )
  const isBounce =
    matchesHeader('Content-Type', /^multipart\/report.*delivery-status/i) ||
    matchesHeader('X-Failed-Recipients', /@/) ||
    matchesHeader('From', /(^|<)mailer-daemon\b/i) ||
    // A person can write from postmaster@ too.
    (isAutomatic && matchesHeader('From', /(^|<)postmaster@/i))
  if (isBounce) return 'bounce'
  return isAutomatic ? 'autoReply' : 'normal'
}
