import type { Member } from './records'

/**
 * The `lastActiveAt` of a member that only spam created. It sorts behind every other member, and any
 * later activity shows the member again.
 */
export const HIDDEN_ACTIVE_AT = 0

export function isMemberHidden({ lastActiveAt }: Pick<Member, 'lastActiveAt'>): boolean {
  return lastActiveAt === HIDDEN_ACTIVE_AT
}
