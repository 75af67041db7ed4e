import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { Refusal } from '@domain/core/refusal'

interface PickedFile {
  name: string
  bytes: Uint8Array
}

/** Resolves with undefined if the user cancels. */
export async function pickCsvFile(maxMegabytes: number): Promise<PickedFile | undefined> {
  // No type filter: Android's providers report a CSV file under many types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
  const asset = assets?.[0]
  if (!asset) return undefined
  const cachedCopy = new File(asset.uri)
  try {
    if (cachedCopy.size > maxMegabytes * 1024 * 1024) {
      throw new Refusal(
        'invalid-argument',
        `This file is larger than ${maxMegabytes} MB. Split it into smaller files.`,
      )
    }
    return { name: asset.name, bytes: await cachedCopy.bytes() }
  } finally {
    cachedCopy.delete()
  }
}
