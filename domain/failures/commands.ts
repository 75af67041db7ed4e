import { z } from 'zod'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { idSchema } from '@domain/core/values/ids'
import { failureCollection } from './records'

/** Removes the notice from Needs me. The record keeps its own mark. */
export const dismissFailure = defineCommand({
  type: 'dismissFailure',
  permission: 'editRecords',
  payloadSchema: z.object({ failureId: idSchema }),
  describe: () => ({ title: 'Dismiss a failure notice' }),
  listTargets: ({ failureId }) => [[failureCollection, failureId]],
  apply({ failureId }, { records, userId }) {
    const failure = records.find(failureCollection, failureId)
    if (failure && failure.userId !== userId) {
      throw new Refusal('permission-denied', 'You do not have access to this failure notice.')
    }
    records.delete(failureCollection, failureId)
  },
})

export const failureCommands: Command[] = [dismissFailure]
