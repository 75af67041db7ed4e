import * as DocumentPicker from 'expo-document-picker'
import * as ImagePicker from 'expo-image-picker'
import { BINARY_MIME } from '@domain/attachments/fileMetadata'
import type { PickedFile } from './localFiles'

export type FileSource = 'camera' | 'gallery' | 'files'

/** Gives no files if the user cancels, and `unavailable` if the camera or gallery cannot open. */
export async function pickFiles(
  source: FileSource,
  maxCount: number,
): Promise<PickedFile[] | 'unavailable'> {
  if (source === 'files') return pickDocuments()
  const result = await launchImagePicker(source, maxCount).catch(() => undefined)
  if (!result) return 'unavailable'
  return (result.assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    // Android names a camera photo with a UUID.
    fileName: (source === 'gallery' && fileName) || 'photo.jpg',
    mime: mimeType ?? 'image/jpeg',
  }))
}

async function launchImagePicker(
  source: 'camera' | 'gallery',
  maxCount: number,
): Promise<ImagePicker.ImagePickerResult | undefined> {
  if (source === 'gallery') {
    // The system's photo picker needs no permission.
    return ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    })
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync()
  return granted ? ImagePicker.launchCameraAsync() : undefined
}

async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await DocumentPicker.getDocumentAsync({ multiple: true })
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    fileName: name,
    mime: mimeType ?? BINARY_MIME,
  }))
}
