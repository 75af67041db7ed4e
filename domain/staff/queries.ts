import { defineGlobalQuery, defineQuery } from '@domain/core/query/defineQuery'
import { membershipCollection } from '@domain/core/tenancy/membership'
import { inviteCollection } from './records'

/** The most staff in one business, and the most businesses for one user. One page holds them. */
export const MAX_MEMBERSHIP_COUNT = 50

export const staffQuery = defineQuery(membershipCollection, { orderBy: ['displayName', 'asc'] })

export const userMembershipsQuery = defineGlobalQuery(membershipCollection, {
  where: { userId: '==' },
  orderBy: ['createdAt', 'asc'],
})

export const invitesQuery = defineQuery(inviteCollection, { orderBy: ['email', 'asc'] })

/** The rules allow it only for the caller's own address, once that is verified. */
export const receivedInvitesQuery = defineGlobalQuery(inviteCollection, {
  where: { email: '==' },
  orderBy: ['expiresAt', 'desc'],
})
