import { createStore } from 'zustand/vanilla'
import { UnreachableError, type Backend } from '../Backend'
import type { Outbox } from '../outbox/Outbox'
import type { OutboxEntry } from '../outbox/outboxEntry'

/** The whole percentage of each running upload, by attachment id. */
export const uploadProgress = createStore<Record<string, number>>(() => ({}))

interface EntryUploads {
  controller: AbortController
  completedIds: Set<string>
}

/** Uploads the files of outbox entries. A further attempt skips the uploaded files. */
export class AttachmentUploader {
  private readonly backend: Pick<Backend, 'uploadAttachment'>
  private readonly uploadsByEntryId = new Map<string, EntryUploads>()

  constructor(outbox: Outbox, backend: AttachmentUploader['backend']) {
    this.backend = backend
    outbox.state.subscribe(() => {
      for (const [entryId, { controller }] of this.uploadsByEntryId) {
        if (outbox.findEntry(entryId)) continue
        controller.abort()
        this.uploadsByEntryId.delete(entryId)
      }
    })
  }

  /** Rejects if the entry is discarded meanwhile, so that its command is not sent. */
  async uploadAll({ id: entryId, businessId, uploads }: OutboxEntry): Promise<void> {
    const previous = this.uploadsByEntryId.get(entryId)
    previous?.controller.abort()
    const controller = new AbortController()
    const completedIds = previous?.completedIds ?? new Set()
    this.uploadsByEntryId.set(entryId, { controller, completedIds })
    const { signal } = controller

    for (const attachment of uploads.filter(({ id }) => !completedIds.has(id))) {
      const onProgress = (fraction: number): void =>
        uploadProgress.setState({ [attachment.id]: Math.floor(fraction * 100) })
      onProgress(0)
      await this.backend
        .uploadAttachment({ businessId, attachment, signal, onProgress })
        .finally(() => clearProgress(attachment.id))
      completedIds.add(attachment.id)
      if (signal.aborted) throw new UnreachableError()
    }
  }
}

function clearProgress(attachmentId: string): void {
  const entries = Object.entries(uploadProgress.getState()).filter(([id]) => id !== attachmentId)
  uploadProgress.setState(Object.fromEntries(entries), true)
}
