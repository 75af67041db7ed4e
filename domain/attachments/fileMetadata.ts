const MAX_FILE_NAME_BYTES = 200
const EXTENSION_PATTERN = /\.[A-Za-z0-9]{1,10}$/
/** Path separators, reserved and control characters, bidirectional overrides, lone surrogates. */
const UNSAFE_CHARACTERS =
  /[\\/:*?"<>|\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069\ud800-\udfff]+/gu
const MIME_PATTERN = /^[\w.+-]{1,60}\/[\w.+-]{1,120}$/

/** Raster formats only: an SVG image can hold a script. */
const IMAGE_MIMES = ['image/gif', 'image/heic', 'image/jpeg', 'image/png', 'image/webp']

export const BINARY_MIME = 'application/octet-stream'

/** Makes `fileName` safe as a header value and as one path segment. It keeps the extension. */
export function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(UNSAFE_CHARACTERS, '_').trim()
  const extension = EXTENSION_PATTERN.exec(safeName)?.[0] ?? ''
  const stem = safeName.slice(0, safeName.length - extension.length).replace(/^[.\s]+/, '')
  const characters = [...stem].slice(0, MAX_FILE_NAME_BYTES)
  while (countUtf8Bytes(characters.join('') + extension) > MAX_FILE_NAME_BYTES) characters.pop()
  return (characters.join('') || 'attachment') + extension
}

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length
}

/** Returns the media type in lower case and without parameters, or `BINARY_MIME` if malformed. */
export function normalizeMime(mime: string): string {
  const mediaType = mime.replace(/;[^]*/, '').trim().toLowerCase()
  return MIME_PATTERN.test(mediaType) ? mediaType : BINARY_MIME
}

export function isImageMime(mime: string): boolean {
  return IMAGE_MIMES.includes(mime)
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 1024) return `${sizeBytes} B`
  const kilobytes = Math.round(sizeBytes / 1024)
  if (kilobytes < 1000) return `${kilobytes} KB`
  return `${(kilobytes / 1024).toLocaleString(undefined, { maximumFractionDigits: 1 })} MB`
}
