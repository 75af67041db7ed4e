import { useCallback, useEffect, useState } from 'react'
import { readMailBody, type MailBodyRequest } from '@domain/mailThreads/commands'
import { explainError } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'

type MailBodyState =
  { status: 'loading' } | { status: 'ready'; body: string } | { status: 'error'; message: string }

export function useMailBody(
  request: MailBodyRequest,
): MailBodyState & { reload: () => Promise<void> } {
  const session = useSession()
  const businessId = useBusiness().id
  const [state, setState] = useState<MailBodyState>({ status: 'loading' })
  const reload = useCallback(
    () =>
      session.runAction(businessId, readMailBody, request).then(
        ({ body }) => setState({ status: 'ready', body }),
        (error: unknown) => setState({ status: 'error', message: explainError(error) }),
      ),
    [session, businessId, request],
  )
  useEffect(() => void reload(), [reload])
  return { ...state, reload }
}
