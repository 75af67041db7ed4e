import { completeMailboxSignIn, connectMailbox, startMailboxSignIn } from '@domain/mailbox/commands'
import { getAppReturnUrl, openBrowserSignIn } from '@/services/browserSignIn'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import type { MailboxRequest } from './mailboxForm'

/** The returned function resolves with false if the user closed the browser. */
export function useConnectMailbox(): (request: MailboxRequest) => Promise<boolean> {
  const session = useSession()
  const businessId = useBusiness().id

  return async (request) => {
    if (request.method === 'password') {
      await session.runAction(businessId, connectMailbox, request)
      return true
    }
    const payload = { ...request, appUrl: getAppReturnUrl() }
    const { url } = await session.runAction(businessId, startMailboxSignIn, payload)
    const query = await openBrowserSignIn(url)
    if (!query) return false
    await session.runAction(businessId, completeMailboxSignIn, { responseQuery: query.toString() })
    return true
  }
}
