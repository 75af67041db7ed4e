import { z } from 'zod'
import { defineAction } from '@domain/core/commands/action'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { idSchema } from '@domain/core/values/ids'
import { aiRunCollection } from './records'
import { aiRequestSchema } from './tools'

/** Resolves with the stored run. It sends nothing to a customer and changes no other record. */
export const runAiTool = defineAction({
  type: 'runAiTool',
  permission: 'editRecords',
  payloadSchema: aiRequestSchema,
  resultSchema: aiRunCollection.schema,
})

export const deleteAiRun = defineCommand({
  type: 'deleteAiRun',
  permission: 'editRecords',
  payloadSchema: z.object({ aiRunId: idSchema }),
  describe: () => ({ title: 'Delete AI result' }),
  listTargets: ({ aiRunId }) => [[aiRunCollection, aiRunId]],
  apply({ aiRunId }, { records, userId }) {
    const run = records.find(aiRunCollection, aiRunId)
    if (run && run.userId !== userId) {
      throw new Refusal('permission-denied', 'You do not have access to this AI result.')
    }
    records.delete(aiRunCollection, aiRunId)
  },
})

export const aiCommands: Command[] = [deleteAiRun]
