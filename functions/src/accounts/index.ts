import { onDocumentUpdated } from 'firebase-functions/firestore'
import { userCollection } from '@domain/accounts/records'
import type { ServerArea } from '@functions/core/area'
import { sessionRevocationCollection } from '@functions/core/security/revokedSessions'
import { copyDisplayName } from './copyDisplayName'
import { deleteAccountHandler } from './deleteAccount'
import { sessionHandlers, sessionSyncSchedule } from './sessionHandlers'

export const accountsArea: ServerArea = {
  collections: [sessionRevocationCollection],
  actionHandlers: [deleteAccountHandler, ...sessionHandlers],
  schedules: [sessionSyncSchedule],
  createFunctions: ({ firestore }) => ({
    // A profile exists before its first membership, so its creation needs no trigger.
    copyDisplayName: onDocumentUpdated(
      { document: `${userCollection.name}/{userId}`, retry: true },
      async ({ data, params }) => {
        if (data?.before.get('displayName') === data?.after.get('displayName')) return
        await copyDisplayName(firestore, params.userId)
      },
    ),
  }),
}
