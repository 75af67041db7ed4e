import type { Control } from 'react-hook-form'
import { z } from 'zod'
import { saveConnection } from '@domain/connections/commands'
import { shopUrlSchema } from '@domain/connections/settings'
import { Refusal } from '@domain/core/refusal'
import { authorizeWooCommerce } from '@domain/wooCommerce/actions'
import { useAwaitedSubmit, type AwaitedSubmit } from '@/components/form/useAwaitedSubmit'
import { useValidatedForm } from '@/components/form/useValidatedForm'
import { getAppReturnUrl, openBrowserSignIn } from '@/services/browserSignIn'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { useUnsavedSettings } from '../useUnsavedSettings'

const shopKeysSchema = z.object({
  baseUrl: shopUrlSchema,
  consumerKey: z.string().trim().startsWith('ck_', 'Paste the key that starts with ck_'),
  consumerSecret: z.string().trim().startsWith('cs_', 'Paste the secret that starts with cs_'),
})
type ShopKeys = z.infer<typeof shopKeysSchema>

const approvalSchema = shopKeysSchema.extend({
  consumerKey: z.string(),
  consumerSecret: z.string(),
})

/** The form can hold keys, so it keeps no draft and its command bypasses the outbox. */
export function useConnectShop(
  initialUrl: string,
  hasOwnKeys: boolean,
): { control: Control<ShopKeys, unknown, ShopKeys>; submission: AwaitedSubmit } {
  const session = useSession()
  const businessId = useBusiness().id
  const initialValues = { baseUrl: initialUrl, consumerKey: '', consumerSecret: '' }
  const form = useValidatedForm<ShopKeys, ShopKeys>(
    hasOwnKeys ? shopKeysSchema : approvalSchema,
    initialValues,
  )
  const openSavedConnection = useUnsavedSettings('woocommerce', form.formState.isDirty)

  async function requestApproval(baseUrl: string): Promise<boolean> {
    const payload = { baseUrl, appUrl: getAppReturnUrl() }
    const { url } = await session.runAction(businessId, authorizeWooCommerce, payload)
    const result = await openBrowserSignIn(url)
    if (!result) return false
    if (result.get('success') === '1') return true
    throw new Refusal('permission-denied', 'Access was not approved, so nothing has changed.')
  }

  const submission = useAwaitedSubmit(form, async (keys) => {
    if (hasOwnKeys) {
      await session.executeCommand(businessId, saveConnection, { kind: 'woocommerce', ...keys })
    }
    if (hasOwnKeys || (await requestApproval(keys.baseUrl))) openSavedConnection()
  })
  return { control: form.control, submission }
}
