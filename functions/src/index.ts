import { initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'
import { setGlobalOptions } from 'firebase-functions/options'
import { defineSecret, projectID } from 'firebase-functions/params'
import { FUNCTIONS_REGION, getFunctionsOrigin } from '../../domain/functionsOrigin'
import { createCloudAttachmentStore } from './attachments/cloudAttachmentStore'
import { createFunctions } from './createFunctions'
import { publicHostPolicy } from './network/hostPolicy'

const masterKey = defineSecret('MASTER_KEY')

initializeApp()
setGlobalOptions({ region: FUNCTIONS_REGION, secrets: [masterKey], maxInstances: 20 })

export = createFunctions({
  firestore: getFirestore(),
  loadAuth: async () => (await import('firebase-admin/auth')).getAuth(),
  attachmentStore: createCloudAttachmentStore(),
  hostPolicy: publicHostPolicy,
  defaultConnections: [],
  getMasterKey: () => masterKey.value(),
  getFunctionsOrigin: () => getFunctionsOrigin(projectID.value()),
})
