import { z } from 'zod'

export const roleSchema = z.enum(['owner', 'agent'])
export type Role = z.infer<typeof roleSchema>

/** Drives both the server's checks and which controls a screen shows. */
const ROLES_BY_PERMISSION = {
  editRecords: ['owner', 'agent'],
  deleteMembers: ['owner'],
  deleteInvoices: ['owner'],
  manageBusiness: ['owner'],
  manageConnections: ['owner'],
  manageStaff: ['owner'],
  refundWithoutLimit: ['owner'],
  transferData: ['owner'],
} satisfies Record<string, Role[]>

export type Permission = keyof typeof ROLES_BY_PERMISSION

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: Role[] = ROLES_BY_PERMISSION[permission]
  return allowedRoles.includes(role)
}
