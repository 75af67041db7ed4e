import { deriveId } from '@functions/core/database/deriveId'

/** Marks every outgoing mail, so that the business recognises it when it comes back. */
export const ORIGIN_HEADER = 'X-Tilldesk-Origin'

/** Repeats our Message-ID, so that a bounce names it even if the provider replaced the original. */
export const MESSAGE_ID_COPY_HEADER = 'X-Tilldesk-Message-ID'

/** Differs for each business, so that one business receives mail from another. */
export function getOriginMarker(businessId: string): string {
  return deriveId(businessId, 'mailOrigin')
}
