export const MAX_SMS_SEGMENT_COUNT = 10

/** The default alphabet of 3GPP TS 23.038, without the escape character. */
const GSM_CHARACTERS = new Set(
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
    '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
)
/** Each of these takes two septets: the escape character and its own. */
const GSM_EXTENSION_CHARACTERS = new Set('\f^{}\\[~]|€')

/** In septets for GSM-7, and in UTF-16 units for UCS-2. A concatenation header reduces them. */
const CAPACITIES = {
  'GSM-7': { single: 160, concatenated: 153 },
  'UCS-2': { single: 70, concatenated: 67 },
}

export interface SmsSize {
  encoding: keyof typeof CAPACITIES
  segmentCount: number
  /** The units that still fit in the last segment. */
  remainingCount: number
}

export function measureSms(text: string): SmsSize {
  const characters = [...text]
  const isGsm = characters.every(
    (character) => GSM_CHARACTERS.has(character) || GSM_EXTENSION_CHARACTERS.has(character),
  )
  const encoding = isGsm ? 'GSM-7' : 'UCS-2'
  const widths = characters.map((character) =>
    isGsm && GSM_EXTENSION_CHARACTERS.has(character) ? 2 : character.length,
  )
  const { single, concatenated } = CAPACITIES[encoding]
  const totalWidth = widths.reduce((total, width) => total + width, 0)
  const capacity = totalWidth <= single ? single : concatenated

  let segmentCount = text === '' ? 0 : 1
  let remainingCount = capacity
  for (const width of widths) {
    // An escape sequence or a surrogate pair is never split between two segments.
    if (width > remainingCount) {
      segmentCount += 1
      remainingCount = capacity
    }
    remainingCount -= width
  }
  return { encoding, segmentCount, remainingCount }
}

export const SMS_LENGTH_MESSAGE = `Shorten this to at most ${MAX_SMS_SEGMENT_COUNT} segments`

export function isWithinSmsLimit(text: string): boolean {
  return measureSms(text).segmentCount <= MAX_SMS_SEGMENT_COUNT
}
