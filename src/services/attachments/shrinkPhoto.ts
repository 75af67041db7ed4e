import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { PickedFile } from './localFiles'

const MAX_SIDE_PIXELS = 2048
const JPEG_QUALITY = 0.8

/** Re-encodes a photo as a JPEG of at most `MAX_SIDE_PIXELS`, without its EXIF metadata. */
export async function shrinkPhoto(photo: PickedFile): Promise<PickedFile> {
  // A JPEG would lose the animation.
  if (photo.mime === 'image/gif') return photo
  const context = ImageManipulator.manipulate(photo.uri)
  try {
    // The decoded size has the EXIF orientation applied, which the picker's size may not.
    let image = await context.renderAsync()
    if (Math.max(image.width, image.height) > MAX_SIDE_PIXELS) {
      const longerSide = image.width >= image.height ? 'width' : 'height'
      image.release()
      image = await context.resize({ [longerSide]: MAX_SIDE_PIXELS }).renderAsync()
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    image.release()
    return { uri, fileName: `${photo.fileName.replace(/\.\w+$/, '')}.jpg`, mime: 'image/jpeg' }
  } finally {
    context.release()
  }
}
