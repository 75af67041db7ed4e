import { Refusal } from '@domain/core/refusal'
import { truncateText } from '@domain/core/values/text'
import type { MailMessage } from '@domain/mail/records'
import { readMailBody } from '@domain/mailThreads/commands'
import { handleAction } from '@functions/core/commands/handlers'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { ServerAdapters } from '@functions/core/server'
import { loadMessage } from './loadMessage'
import { readAttachments } from './readAttachments'

// Together they keep a response below the 32 MB that a function can return.
const MAX_BODY_LENGTH = 5_000_000
const MAX_EMBEDDED_BYTES = 8 * 1024 * 1024

export const readMailBodyHandler = handleAction(
  readMailBody,
  async ({ format, ...link }, { server, businessId }) => {
    const message = await runTransaction(server.firestore, businessId, (transaction) =>
      loadMessage(transaction, link),
    )
    const id = format === 'html' ? message?.htmlAttachmentId : message?.fullBodyAttachmentId
    if (!message || !id) throw new Refusal('not-found', 'This message no longer exists.')
    const { loaded } = await readAttachments(server, businessId, [id], Infinity)
    const body = truncateText(loaded[0]?.content.toString() ?? '', MAX_BODY_LENGTH)
    return { body: format === 'html' ? await embedImages(server, message, body) : body }
  },
)

async function embedImages(
  server: ServerAdapters,
  { businessId, inlineAttachmentIds }: MailMessage,
  html: string,
): Promise<string> {
  const images = await readAttachments(server, businessId, inlineAttachmentIds, MAX_EMBEDDED_BYTES)
  // Counted again, because the HTML can repeat one image any number of times.
  let remainingBytes = MAX_EMBEDDED_BYTES
  return html.replace(/src="cid:([\w.]+)"/g, (source, id: string) => {
    const image = images.loaded.find((candidate) => candidate.id === id)
    if (!image || image.sizeBytes > remainingBytes) return source
    remainingBytes -= image.sizeBytes
    return `src="data:${image.mime};base64,${image.content.toString('base64')}"`
  })
}
