import type { Connection } from '@domain/connections/records'
import { SECRET_SETTINGS } from '@domain/connections/settings'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import type { InputProps } from '@/components/Input'
import type { Option } from '@/components/options'

export interface SettingField extends Pick<InputProps, 'label' | 'placeholder' | 'inputMode'> {
  name: string
  hint?: string
  initialValue?: string
  /** A secret that the phone generates for the owner to copy. */
  isGenerated?: boolean
}

export const SECURITY_OPTIONS: Option<string>[] = [
  { value: 'starttls', label: 'STARTTLS' },
  { value: 'tls', label: 'SSL/TLS' },
  { value: 'none', label: 'None' },
]

export const PORT_HINTS = {
  imap: 'Usually 993 with SSL/TLS, or 143 with STARTTLS.',
  smtp: 'Usually 587 with STARTTLS, or 465 with SSL/TLS.',
}

const GENERATED_SECRET: SettingField = { name: 'secret', label: 'Secret', isGenerated: true }
const HOST: SettingField = { name: 'host', label: 'Server', inputMode: 'url' }
const PORT: SettingField = { name: 'port', label: 'Port', inputMode: 'numeric' }
const SECURITY: SettingField = { name: 'security', label: 'Security' }
const BASE_URL: SettingField = { name: 'baseUrl', label: 'Server address', inputMode: 'url' }
const LOGIN: SettingField[] = [
  { name: 'username', label: 'Username', inputMode: 'email' },
  { name: 'password', label: 'Password' },
]

export const SETTING_FIELDS: Record<ConnectionKind, SettingField[]> = {
  shopify: [
    { name: 'secret', label: 'Secret', hint: 'The key that Shopify signs your webhooks with.' },
  ],
  woocommerce: [GENERATED_SECRET],
  storefront: [
    GENERATED_SECRET,
    {
      name: 'actionUrl',
      label: 'Action URL (optional)',
      inputMode: 'url',
      placeholder: 'https://shop.example/tilldesk',
      hint: 'Where Tilldesk asks your site to ship, cancel or refund an order, or to change its address.',
    },
  ],
  email: [GENERATED_SECRET],
  smtp: [
    { ...HOST, placeholder: 'smtp.example.com' },
    { ...SECURITY, initialValue: 'starttls' },
    { ...PORT, initialValue: '587', hint: PORT_HINTS.smtp },
    ...LOGIN,
  ],
  imap: [HOST, SECURITY, PORT, ...LOGIN],
  sms: [
    { ...BASE_URL, placeholder: 'https://sms.example.com/api' },
    ...LOGIN,
    { name: 'secret', label: 'Signing key' },
  ],
  ai: [
    { ...BASE_URL, placeholder: 'https://ai.example.com/v1' },
    { name: 'model', label: 'Model' },
    { name: 'apiKey', label: 'API key' },
  ],
}

export function formatSetting({ publicSettings }: Connection, name: string): string {
  if (name === 'password' && publicSettings.issuer) return 'None, signed in with the browser'
  if (SECRET_SETTINGS.includes(name)) return 'Hidden'
  const value = String(publicSettings[name] ?? '')
  if (name !== 'security') return value || 'None'
  return SECURITY_OPTIONS.find((option) => option.value === value)?.label ?? value
}
