import { useEffect, useRef, useState } from 'react'
import type { Transfer, TransferProgress } from '@/services/dataTransfer/transfer'
import { explainError } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'

export interface TransferState {
  /** Undefined while no transfer runs. */
  progress: TransferProgress | undefined
  /** Why the last transfer failed. */
  errorMessage: string | undefined
  stopTransfer: () => void
}

interface TransferControls extends TransferState {
  /** Never rejects: an error of `run` becomes `errorMessage`. */
  startTransfer: (run: (transfer: Transfer) => Promise<void>) => Promise<void>
}

/** Runs one import or export at a time, and aborts it when the screen closes. */
export function useTransfer(): TransferControls {
  const session = useSession()
  const businessId = useBusiness().id
  const controller = useRef<AbortController>(undefined)
  const [progress, setProgress] = useState<TransferProgress>()
  const [errorMessage, setErrorMessage] = useState<string>()

  useEffect(() => () => controller.current?.abort(), [])

  async function startTransfer(run: (transfer: Transfer) => Promise<void>): Promise<void> {
    controller.current = new AbortController()
    setErrorMessage(undefined)
    setProgress({ completedCount: 0, totalCount: 0 })
    try {
      await run({ session, businessId, signal: controller.current.signal, onProgress: setProgress })
    } catch (error) {
      setErrorMessage(explainError(error))
    }
    setProgress(undefined)
  }

  return { progress, errorMessage, startTransfer, stopTransfer: () => controller.current?.abort() }
}
