import { onDocumentWritten } from 'firebase-functions/firestore'
import { onRequest } from 'firebase-functions/https'
import { deviceTokenCollection } from '@domain/push/records'
import type { ServerArea } from '@functions/core/area'
import { createRevocationHandler, removeSupersededTokens } from './deviceTokens'
import { pushJob } from './pushJob'

export const pushArea: ServerArea = {
  jobs: [pushJob],
  createFunctions: ({ firestore }) => ({
    revokeDeviceToken: onRequest(createRevocationHandler(firestore)),
    deduplicateDeviceToken: onDocumentWritten(
      { document: `${deviceTokenCollection.name}/{tokenId}`, retry: true },
      async (event) => {
        const token: unknown = event.data?.after.get('token')
        if (typeof token === 'string') await removeSupersededTokens(firestore, token)
      },
    ),
  }),
}
