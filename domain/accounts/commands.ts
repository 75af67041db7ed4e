import { z } from 'zod'
import { defineAction } from '@domain/core/commands/action'

/** Refused unless the caller has just entered their password and owns no business. */
export const deleteAccount = defineAction({
  type: 'deleteAccount',
  permission: null,
  payloadSchema: z.object({}),
  resultSchema: z.object({}),
})
