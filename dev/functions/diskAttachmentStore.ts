import { mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { AttachmentStore } from '@functions/core/AttachmentStore'

/** Stands in for Cloud Storage. */
export function createDiskAttachmentStore(directory: string): AttachmentStore {
  return {
    async write(path, content) {
      await mkdir(dirname(join(directory, path)), { recursive: true })
      await writeFile(join(directory, path), content)
    },
    read: (path) => readFile(join(directory, path)),
    delete: (path) => rm(join(directory, path), { force: true }),
    deleteBusiness: (businessId) =>
      rm(join(directory, businessId), { force: true, recursive: true }),
  }
}
