import type { ConnectionKind } from '../../../domain/connections/records'
import type { IconName } from '../../components/Icon'
import type { Tone } from '../../theme'

interface ConnectionKindDetails {
  label: string
  summary: string
  icon: IconName
  tone: Tone
  /** Whether the owner enters Tilldesk's webhook address in the other system. */
  hasAddress: boolean
}

export const CONNECTION_KINDS: Record<ConnectionKind, ConnectionKindDetails> = {
  shopify: {
    label: 'Shopify',
    summary: 'Orders, refunds, customers and checkouts',
    icon: 'bag-handle',
    tone: 'green',
    hasAddress: true,
  },
  woocommerce: {
    label: 'WooCommerce',
    summary: 'Orders, refunds and customers',
    icon: 'cart',
    tone: 'purple',
    hasAddress: true,
  },
  storefront: {
    label: 'Custom storefront',
    summary: 'Orders, carts and messages from your own site',
    icon: 'code-slash',
    tone: 'amber',
    hasAddress: true,
  },
  smtp: {
    label: 'Outgoing mail',
    summary: 'Send replies, invoices and invites by SMTP',
    icon: 'paper-plane',
    tone: 'blue',
    hasAddress: false,
  },
  imap: {
    label: 'Incoming mail',
    summary: 'Fetch mail from your mailbox by IMAP',
    icon: 'mail',
    tone: 'blue',
    hasAddress: false,
  },
  email: {
    label: 'Mail webhook',
    summary: 'Receive mail that your server posts, instead of IMAP',
    icon: 'git-network',
    tone: 'blue',
    hasAddress: true,
  },
  sms: {
    label: 'SMS gateway',
    summary: 'Send and receive texts through your Android phone',
    icon: 'chatbox-ellipses',
    tone: 'green',
    hasAddress: false,
  },
  ai: {
    label: 'AI model',
    summary: 'Drafts, summaries and the daily digest',
    icon: 'sparkles',
    tone: 'purple',
    hasAddress: false,
  },
}
