import type { Member } from './records'

/**
 * The `lastActiveAt` of a member that only spam created. It sorts behind every other member, and any
 * later activity shows the member again.
 */
export const HIDDEN_ACTIVE_AT = 0

export function isMemberHidden({ lastActiveAt }: Pick<Member, 'lastActiveAt'>): boolean {
  return lastActiveAt === HIDDEN_ACTIVE_AT
}

/** The `lastActiveAt` of an imported member, which sorts behind every member who has been active. */
export const NEVER_ACTIVE_AT = HIDDEN_ACTIVE_AT + 1

export function hasBeenActive({ lastActiveAt }: Pick<Member, 'lastActiveAt'>): boolean {
  return lastActiveAt > NEVER_ACTIVE_AT
}
