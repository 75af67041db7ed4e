import { randomUUID } from 'node:crypto'
import { getEmulatedFunctionsOrigin } from '@dev/addresses'
import { fetchLocal } from '@dev/client/fetchLocal'
import { getAttachmentUrl, getUploadUrl } from '@/services/attachments/urls'

function createAuthHeaders(user) {
  return user ? { Authorization: `Bearer ${user.idToken}` } : {}
}

/** Sends an upload request, and returns the attachment's id with the response's status. */
export async function uploadTestFile(user, businessId, overrides = {}) {
  const { content, ...metadata } = {
    id: randomUUID(),
    fileName: 'label.pdf',
    mime: 'application/pdf',
    content: 'label bytes',
    ...overrides,
  }
  const url = getUploadUrl(getEmulatedFunctionsOrigin(), businessId, metadata)
  const { status } = await fetchLocal(url, {
    method: 'PUT',
    headers: { ...createAuthHeaders(user), 'Content-Type': 'application/octet-stream' },
    body: content,
  })
  return { id: metadata.id, status }
}

export function requestAttachment(user, businessId, id) {
  const url = getAttachmentUrl(getEmulatedFunctionsOrigin(), businessId, id)
  return fetchLocal(url, { headers: createAuthHeaders(user) })
}
