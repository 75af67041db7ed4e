import { getAttachmentUrl } from '../../../domain/attachments/urls'
import { useDependencies } from '../../dependencies'
import { useBusiness } from '../../store/hooks/useBusiness'

export function useAttachmentUrl(id: string): string {
  return getAttachmentUrl(useDependencies().firebase.functionsOrigin, useBusiness().id, id)
}
