import type { ParsedMail } from 'mailparser'
import type { MailMessage } from '@domain/mail/records'
import { getHeader } from './headers'

type PatternsByHeader = Record<string, RegExp>

const AUTO_SUBMITTED: PatternsByHeader = { 'Auto-Submitted': /^(?!no\b)./i }

const AUTO_REPLY: PatternsByHeader = {
  'Auto-Submitted': /^(?!no\b|auto-generated\b)./i,
  'Return-Path': /^<\s*>$/,
  'X-Autoreply': /^(?!no\b)/i,
  'X-Autorespond': /^/,
  'X-MS-Exchange-Inbox-Rules-Loop': /^/,
  'X-Apple-Action': /^vacation/i,
  Precedence: /^auto[_-]?reply/i,
  // Read receipts and abuse reports.
  'Content-Type': /^multipart\/report/i,
}

const BOUNCE: PatternsByHeader = {
  'Content-Type': /^multipart\/report.*delivery-status/i,
  'X-Failed-Recipients': /@/,
  From: /(^|<)mailer-daemon\b/i,
}

const BULK: PatternsByHeader = {
  'List-Id': /^/,
  'List-Post': /^/,
  'List-Unsubscribe': /^/,
  Precedence: /^(bulk|junk|list)/i,
  'X-Auto-Response-Suppress': /\b(all|autoreply|oof)\b/i,
}

const SPAM: PatternsByHeader = {
  // SpamAssassin and Rspamd.
  'X-Spam-Flag': /^(yes|true)\b/i,
  'X-Spam-Status': /^yes\b/i,
  'X-Spam': /^(yes|true)\b/i,
  'X-MS-Exchange-Organization-SCL': /^[5-9]$/,
  'X-Forefront-Antispam-Report': /\bSCL:[5-9]\b/,
  'X-Gm-Spam': /^1$/,
  'X-SES-Spam-Verdict': /^fail/i,
  'X-Mailgun-Sflag': /^yes/i,
}

export interface MailClassification {
  kind: MailMessage['kind']
  /** A program wrote it, but not in response to a mail. It may be a contact form. */
  isGenerated: boolean
  /** From a list or a mass mailing, or it asks for no automatic replies. */
  isBulk: boolean
  isFlaggedAsSpam: boolean
  /** The receiving server found that From is forged. */
  hasFailedDmarc: boolean
}

export function classifyMail(mail: ParsedMail): MailClassification {
  function matchesAny(patterns: PatternsByHeader): boolean {
    return Object.entries(patterns).some(([name, pattern]) => {
      const value = getHeader(mail, name)
      return value !== undefined && pattern.test(value)
    })
  }

  const isAutoReply = matchesAny(AUTO_REPLY)
  const isAutomatic = isAutoReply || matchesAny(AUTO_SUBMITTED)
  // A person can write from postmaster@ too.
  const isBounce = matchesAny(BOUNCE) || (isAutomatic && matchesAny({ From: /(^|<)postmaster@/i }))
  const otherKind = isAutomatic ? 'autoReply' : 'normal'
  return {
    kind: isBounce ? 'bounce' : otherKind,
    isGenerated: isAutomatic && !isAutoReply && !isBounce,
    isBulk: matchesAny(BULK),
    isFlaggedAsSpam: matchesAny(SPAM),
    hasFailedDmarc: matchesAny({ 'Authentication-Results': /\bdmarc=fail\b/i }),
  }
}
