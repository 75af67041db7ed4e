import { useCallback } from 'react'
import type { Command } from '@domain/core/commands/command'
import { showError } from '@/services/notices'
import { queueCommand, type QueueOptions } from '../session/queueCommand'
import { useBusiness } from './useBusiness'
import { useSession } from './useSession'

/** Resolves with true once the command is stored. Otherwise it shows the error and gives false. */
export type QueueCommand = <Payload, Input>(
  command: Command<Payload, Input>,
  payload: NoInfer<Input>,
  options?: QueueOptions,
) => Promise<boolean>

/** Returns the function with which a screen changes the open business's records. */
export function useQueueCommand(): QueueCommand {
  const session = useSession()
  const businessId = useBusiness().id
  return useCallback<QueueCommand>(
    async (command, payload, options) => {
      try {
        await queueCommand(session, businessId, command, payload, options)
        return true
      } catch (error) {
        showError(error)
        return false
      }
    },
    [session, businessId],
  )
}
