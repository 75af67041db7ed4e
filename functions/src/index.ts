import { resolveSrv } from 'node:dns/promises'
import { initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'
import { setGlobalOptions } from 'firebase-functions/options'
import { defineSecret, projectID } from 'firebase-functions/params'
import { FUNCTIONS_REGION, getFunctionsOrigin } from '@domain/core/functionsOrigin'
import { createCloudAttachmentStore } from './attachments/cloudAttachmentStore'
import { publicHostPolicy } from './core/network/hostPolicy'
import { createFunctions } from './createFunctions'
import { createApnsSender, loadApnsClient } from './push/apnsSender'
import { createFcmSender } from './push/fcmSender'

const masterKey = defineSecret('MASTER_KEY')
const apnsCredentials = defineSecret('APNS_CREDENTIALS')

initializeApp()
setGlobalOptions({
  region: FUNCTIONS_REGION,
  secrets: [masterKey, apnsCredentials],
  // A higher value than the Cloud Run quota of a new project fails the deploy.
  maxInstances: 10,
})

export = createFunctions({
  firestore: getFirestore(),
  loadAuth: async () => (await import('firebase-admin/auth')).getAuth(),
  attachmentStore: createCloudAttachmentStore(),
  hostPolicy: publicHostPolicy,
  resolveSrv,
  pushSenders: {
    android: createFcmSender(async () => (await import('firebase-admin/messaging')).getMessaging()),
    ios: createApnsSender(() => loadApnsClient(apnsCredentials.value())),
  },
  defaultConnections: [],
  isAppUrl: (url) => url.startsWith('tilldesk://'),
  getMasterKey: () => masterKey.value(),
  getFunctionsOrigin: () => getFunctionsOrigin(projectID.value()),
})
