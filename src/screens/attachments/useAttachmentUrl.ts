import { useDependencies } from '@/dependencies'
import { getAttachmentUrl } from '@/services/attachments/urls'
import { useBusiness } from '@/store/hooks/useBusiness'

export function useAttachmentUrl(id: string): string {
  return getAttachmentUrl(useDependencies().firebase.functionsOrigin, useBusiness().id, id)
}
