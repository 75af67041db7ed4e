import { Image, type ImageProps, type ImageSource } from 'expo-image'
import { useEffect, useState, type ReactElement } from 'react'
import { getLocalFile } from '@/services/attachments/localFiles'
import { useIsOnline, useSession } from '@/store/hooks/useSession'
import type { ResolvedAttachment } from './useAttachment'
import { useAttachmentUrl } from './useAttachmentUrl'

interface AttachmentImageProps
  extends ResolvedAttachment, Pick<ImageProps, 'style' | 'contentFit' | 'alt' | 'onLoadEnd'> {
  /** Shown if the image cannot be loaded. It is tried again after a reconnect. */
  fallback: ReactElement
}

export function AttachmentImage({
  attachment,
  isLocal,
  fallback,
  ...imageProps
}: AttachmentImageProps): ReactElement {
  const { userId, backend } = useSession()
  const isOnline = useIsOnline()
  const { id } = attachment
  const uri = useAttachmentUrl(id)
  const [remoteSource, setRemoteSource] = useState<ImageSource>()
  const [hasFailed, setHasFailed] = useState(false)

  useEffect(() => {
    if (isLocal) return undefined
    let isCurrent = true
    // Offline there may be no valid token, but the disk cache can still serve `cacheKey`.
    void backend
      .getIdToken()
      .catch(() => '')
      .then((idToken) => {
        if (!isCurrent) return
        setRemoteSource({ uri, cacheKey: id, headers: { Authorization: `Bearer ${idToken}` } })
        setHasFailed(false)
      })
    return () => {
      isCurrent = false
    }
  }, [backend, id, uri, isLocal, isOnline])

  if (hasFailed) return fallback
  const source = isLocal ? { uri: getLocalFile(userId, attachment).uri } : remoteSource
  return <Image {...imageProps} source={source} onError={() => setHasFailed(true)} />
}
