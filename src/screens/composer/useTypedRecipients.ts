import { useWatch, type Control } from 'react-hook-form'
import { normalizeEmail } from '@domain/core/values/email'
import type { Recipients } from '@domain/mailThreads/commands'
import { splitAddressList } from './addressList'
import type { ComposerOutput, ComposerValues } from './composerForm'

/** The entries of the address fields, whether they are valid or not. */
export function useTypedRecipients(
  control: Control<ComposerValues, unknown, ComposerOutput>,
): Recipients {
  const [to, cc, bcc] = useWatch({ control, name: ['to', 'cc', 'bcc'] })
  const parseField = (text: string): string[] => splitAddressList(text).map(normalizeEmail)
  return { to: parseField(to), cc: parseField(cc), bcc: parseField(bcc) }
}
