import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/theme'

interface ConnectionKindDetails {
  label: string
  summary: string
  icon: IconName
  tone: Tone
  /** Whether it only receives, so that its one setting is the secret of its webhook. */
  isWebhook: boolean
}

export const CONNECTION_KINDS: Record<ConnectionKind, ConnectionKindDetails> = {
  shopify: {
    label: 'Shopify',
    summary: 'Orders, carts and customers',
    icon: 'bag-handle',
    tone: 'green',
    isWebhook: true,
  },
  woocommerce: {
    label: 'WooCommerce',
    summary: 'Orders and customers',
    icon: 'cart',
    tone: 'purple',
    isWebhook: true,
  },
  storefront: {
    label: 'Custom storefront',
    summary: 'Events from your own site',
    icon: 'code-slash',
    tone: 'amber',
    isWebhook: true,
  },
  smtp: {
    label: 'Outgoing mail',
    summary: 'Send through SMTP',
    icon: 'paper-plane',
    tone: 'blue',
    isWebhook: false,
  },
  imap: {
    label: 'Incoming mail',
    summary: 'Fetch through IMAP',
    icon: 'mail',
    tone: 'blue',
    isWebhook: false,
  },
  email: {
    label: 'Mail webhook',
    summary: 'Receive without IMAP',
    icon: 'git-network',
    tone: 'blue',
    isWebhook: true,
  },
  sms: {
    label: 'SMS gateway',
    summary: 'Text from your own number',
    icon: 'chatbox-ellipses',
    tone: 'green',
    isWebhook: false,
  },
  ai: {
    label: 'AI model',
    summary: 'Drafts and summaries',
    icon: 'sparkles',
    tone: 'purple',
    isWebhook: false,
  },
}
