import { useEffect, useState } from 'react'
import { runAiTool } from '@domain/ai/commands'
import type { AiRun } from '@domain/ai/records'
import type { AiRequest } from '@domain/ai/tools'
import { explainError } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'

interface AiToolState {
  /** The last successful run. A later failure leaves it in place. */
  run: AiRun | undefined
  isRunning: boolean
  errorMessage?: string
}

export interface AiToolControls extends AiToolState {
  runAgain: () => void
}

/** Runs the tool at once, unless there is an `initialRun` to show. */
export function useAiTool({ tool, link }: AiRequest, initialRun?: AiRun): AiToolControls {
  const session = useSession()
  const businessId = useBusiness().id
  const [request] = useState({ tool, link })
  const [state, setState] = useState<AiToolState>({ run: initialRun, isRunning: !initialRun })

  useEffect(() => {
    if (!state.isRunning) return
    session.runAction(businessId, runAiTool, request).then(
      (run) => setState({ run, isRunning: false }),
      (error: unknown) =>
        setState(({ run }) => ({ run, isRunning: false, errorMessage: explainError(error) })),
    )
  }, [session, businessId, request, state.isRunning])

  return { ...state, runAgain: () => setState(({ run }) => ({ run, isRunning: true })) }
}
