import { useState, type ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { formatFileSize } from '@domain/attachments/fileMetadata'
import { EmptyState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import type { ScreenProps } from '@/navigation/routes'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useIsOnline } from '@/store/hooks/useSession'
import { colors } from '@/theme'
import { AttachmentImage } from './AttachmentImage'
import { useAttachment, type ResolvedAttachment } from './useAttachment'
import { useShareAttachment } from './useShareAttachment'
import { ZoomableView } from './ZoomableView'

export function AttachmentViewerScreen({ route }: ScreenProps<'AttachmentViewer'>): ReactElement {
  const result = useAttachment(route.params.id, route.params.localAttachment)
  if (typeof result === 'string')
    return <RecordUnavailableScreen title="Attachment" status={result} />
  return <ImageViewer {...result} />
}

function ImageViewer(props: ResolvedAttachment): ReactElement {
  const { fileName, sizeBytes } = props.attachment
  const navigation = useAppNavigation()
  const shareAttachment = useShareAttachment(props)
  const [isLoading, setIsLoading] = useState(true)
  const explanation = useIsOnline()
    ? 'Share it to open it in another app.'
    : 'It is not saved on this phone yet, and opens when you are back online.'

  return (
    <Screen
      title={fileName}
      subtitle={formatFileSize(sizeBytes)}
      leading={<IconButton label="Close" icon="close" onPress={() => navigation.goBack()} />}
      actions={<IconButton label="Share" icon="share-outline" onPress={shareAttachment} />}
    >
      <View style={styles.fill}>
        {isLoading && (
          <ActivityIndicator color={colors.secondaryText} style={StyleSheet.absoluteFill} />
        )}
        <ZoomableView>
          <AttachmentImage
            {...props}
            alt={fileName}
            contentFit="contain"
            style={styles.fill}
            onLoadEnd={() => setIsLoading(false)}
            fallback={
              <EmptyState
                icon="image-outline"
                title="This image cannot be shown"
                explanation={explanation}
              />
            }
          />
        </ZoomableView>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
