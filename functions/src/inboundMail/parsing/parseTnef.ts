import { convertHtmlToText } from './convertHtmlToText'
import type { MailContent, MailFile } from './mailContent'
import { PROPERTY_TYPES, readAttributes, readProperties, type TnefRecord } from './tnefRecords'

const MAX_FILE_COUNT = 200
const DEFAULT_CHARSET = 'cp1252'

/** Attribute ids start at 0x8000, and the ids of unnamed properties end below it. */
const IDS = {
  body: 0x1000,
  rtfBody: 0x1009,
  htmlBody: 0x1013,
  fileContent: 0x3701,
  longFileName: 0x3707,
  contentId: 0x3712,
  htmlCodePage: 0x3fde,
  legacyBody: 0x800c,
  legacyFileContent: 0x800f,
  shortFileName: 0x8010,
  fileStart: 0x9002,
  messageProperties: 0x9003,
  fileProperties: 0x9005,
  codePage: 0x9007,
}

type RecordsById = Map<number, TnefRecord>

interface TnefStructure {
  message: RecordsById
  attachments: RecordsById[]
  isComplete: boolean
}

/**
 * Unpacks Outlook's `winmail.dat`. Its body repeats the mail's text part, so it is read only if
 * `shouldReadBody` is true.
 */
export async function parseTnef(content: Buffer, shouldReadBody: boolean): Promise<MailContent> {
  const { default: iconv } = await import('iconv-lite')
  const { detectMimeType } = await import('nodemailer/lib/mime-funcs')
  const { message, attachments, isComplete } = readStructure(content)

  function decodeText(record: TnefRecord | undefined, codePageId = IDS.codePage): string {
    if (!record) return ''
    const codePage = message.get(codePageId)?.value
    const declaredCharset = codePage && codePage.length >= 4 ? `cp${codePage.readUInt32LE()}` : ''
    const charset =
      record.type === PROPERTY_TYPES.unicode
        ? 'utf16le'
        : declaredCharset.replace('cp65001', 'utf8')
    const text = iconv.decode(
      record.value,
      iconv.encodingExists(charset) ? charset : DEFAULT_CHARSET,
    )
    return text.replace(/[\0\r]/g, '').trim()
  }

  const files = attachments.flatMap((records): MailFile[] => {
    const data = records.get(IDS.fileContent) ?? records.get(IDS.legacyFileContent)
    // An object is an embedded Outlook item or OLE document, which is no file.
    if (!data || data.type === PROPERTY_TYPES.object) return []
    const fileName = decodeText(records.get(IDS.longFileName) ?? records.get(IDS.shortFileName))
    const contentId = decodeText(records.get(IDS.contentId))
    return [{ fileName, mime: detectMimeType(fileName), content: data.value, contentId }]
  })
  const isDamaged = !isComplete || files.length < attachments.length
  if (!shouldReadBody) return { text: '', html: '', files, isDamaged }

  const html = decodeText(message.get(IDS.htmlBody), IDS.htmlCodePage)
  const plainText = decodeText(message.get(IDS.body) ?? message.get(IDS.legacyBody))
  const text = plainText || (html && (await convertHtmlToText(html)))
  return { text, html, files, isDamaged: isDamaged || (text === '' && message.has(IDS.rtfBody)) }
}

function readStructure(content: Buffer): TnefStructure {
  const message: RecordsById = new Map()
  const attachments: RecordsById[] = []
  try {
    for (const attribute of readAttributes(content)) {
      const { id, value } = attribute
      if (id === IDS.fileStart) {
        if (attachments.length === MAX_FILE_COUNT)
          return { message, attachments, isComplete: false }
        attachments.push(new Map())
      }
      const owner = id === IDS.messageProperties ? message : (attachments.at(-1) ?? message)
      const hasProperties = id === IDS.messageProperties || id === IDS.fileProperties
      for (const record of hasProperties ? readProperties(value) : [attribute]) {
        owner.set(record.id, record)
      }
    }
    return { message, attachments, isComplete: true }
  } catch {
    return { message, attachments, isComplete: false }
  }
}
