import type { AttachmentMetadata } from '@domain/attachments/records'

/** Staff download a file with a GET request to this URL. */
export function getAttachmentUrl(functionsOrigin: string, businessId: string, id: string): string {
  return `${functionsOrigin}/attachments/${businessId}/${id}`
}

/** Staff upload a file with a PUT request to this URL. */
export function getUploadUrl(
  functionsOrigin: string,
  businessId: string,
  { id, fileName, mime }: Omit<AttachmentMetadata, 'sizeBytes'>,
): string {
  const query = `fileName=${encodeURIComponent(fileName)}&mime=${encodeURIComponent(mime)}`
  return `${getAttachmentUrl(functionsOrigin, businessId, id)}?${query}`
}
