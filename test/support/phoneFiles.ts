import { randomUUID } from 'node:crypto'
import * as DocumentPicker from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { fetchLocal } from '@dev/client/fetchLocal'

/** What the mocked image manipulator turns every photo into. */
export const SHRUNK_PHOTO_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0x00, 0x0d, 0x0a, 0x80, 0xd9])

function createCachedFile(content) {
  const file = new File(Paths.cache, randomUUID())
  file.write(new Uint8Array(Buffer.from(content)))
  return file.uri
}

/** Makes the in-memory file system of jest-expo upload and download over real HTTP. */
export function mockFileTransfers() {
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (url, options) {
    const { httpMethod: method, headers } = options
    const response = await fetchLocal(url, {
      method,
      headers,
      body: Buffer.from(await this.bytes()),
    })
    return { status: response.status, body: await response.text(), headers: {} }
  })
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file, { headers }) => {
    const response = await fetchLocal(url, { headers })
    if (!response.ok) throw new Error(`response has status ${response.status}`)
    file.write(new Uint8Array(await response.arrayBuffer()))
    return file
  })
}

/** Makes the document picker return `files`, each of them `{ name, content, mimeType? }`. */
export function mockPickedFiles(files) {
  const assets = files.map(({ content, ...asset }) => ({
    ...asset,
    uri: createCachedFile(content),
  }))
  jest.spyOn(DocumentPicker, 'getDocumentAsync').mockResolvedValue({ canceled: false, assets })
}

/** Makes the gallery return a 4000 x 3000 photo. Returns the image manipulator's context. */
export function mockPickedPhoto(fileName = 'IMG_0001.HEIC') {
  const assets = [{ uri: createCachedFile('original'), fileName, mimeType: 'image/heic' }]
  jest.spyOn(ImagePicker, 'launchImageLibraryAsync').mockResolvedValue({ canceled: false, assets })
  const image = {
    width: 4000,
    height: 3000,
    saveAsync: async () => ({ uri: createCachedFile(SHRUNK_PHOTO_BYTES) }),
    release: jest.fn(),
  }
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  }
  ImageManipulator.manipulate = () => context
  return context
}
