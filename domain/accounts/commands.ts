import { z } from 'zod'
import { defineAction } from '@domain/core/commands/action'

const accountAction = { permission: null, payloadSchema: z.object({}), resultSchema: z.object({}) }

/** Refused unless the caller has just entered their password and owns no business. */
export const deleteAccount = defineAction({ ...accountAction, type: 'deleteAccount' })

/** Ends every older session. Refused unless the caller has just entered their password. */
export const signOutOtherDevices = defineAction({ ...accountAction, type: 'signOutOtherDevices' })

/** Ends the caller's sessions that Firebase Auth has revoked, as it does after a password reset. */
export const syncSessions = defineAction({ ...accountAction, type: 'syncSessions' })
