import type { Storage } from 'firebase-admin/storage'
import type { AttachmentStore } from '@functions/core/AttachmentStore'

async function loadBucket(): Promise<ReturnType<Storage['bucket']>> {
  const { getStorage } = await import('firebase-admin/storage')
  return getStorage().bucket()
}

/** Stores files in the project's default Cloud Storage bucket. */
export function createCloudAttachmentStore(): AttachmentStore {
  return {
    async write(path, content) {
      const bucket = await loadBucket()
      await bucket.file(path).save(content, { resumable: false })
    },
    async read(path) {
      const bucket = await loadBucket()
      const [content] = await bucket.file(path).download()
      return content
    },
    async delete(path) {
      const bucket = await loadBucket()
      await bucket.file(path).delete({ ignoreNotFound: true })
    },
    async deleteBusiness(businessId) {
      const bucket = await loadBucket()
      await bucket.deleteFiles({ prefix: `${businessId}/` })
    },
  }
}
