import { createHash } from 'node:crypto'
import type { Attachment, ParsedMail } from 'mailparser'
import { BINARY_MIME } from '@domain/attachments/fileMetadata'
import { logError } from '@functions/core/logError'
import { convertHtmlToText } from './convertHtmlToText'
import { createFingerprint } from './createFingerprint'
import { getHeader } from './headers'
import { EMPTY_CONTENT, joinParagraphs, mergeContents, type MailContent } from './mailContent'
import { parseTnef } from './parseTnef'
import { recoverParts } from './recoverParts'
import { isTnef } from './tnefRecords'

const MAX_FALLBACK_HEADER_BYTES = 64 * 1024
const MAX_FALLBACK_HEADER_LINE_COUNT = 1000
const MAX_UNDECODABLE_SHARE = 0.2
const CHARSET_SAMPLE_LENGTH = 10_000

export interface MimeMessage extends MailContent {
  /** Only its headers are complete. */
  parsedMail: ParsedMail
  /** Equal for two deliveries of one mail, whichever headers their routes added. */
  fingerprint: string
}

/** Reads as much of `rawSource` as possible, which may be its headers alone. */
export async function readMime(rawSource: Buffer): Promise<MimeMessage> {
  const source = normalizeSource(rawSource)
  try {
    return await readWholeMessage(source)
  } catch (error) {
    logError('The body of a mail could not be parsed', error)
    return readHeadersOnly(source)
  }
}

/** Removes a byte order mark and blank lines above the headers, and repairs CR line endings. */
function normalizeSource(source: Buffer): Buffer {
  const prefix = /^(\xef\xbb\xbf)?\s*/.exec(source.toString('latin1', 0, 1000))?.[0] ?? ''
  const message = source.subarray(prefix.length)
  if (message.includes('\n')) return message
  return Buffer.from(message.toString('latin1').replaceAll('\r', '\n'), 'latin1')
}

async function readWholeMessage(source: Buffer): Promise<MimeMessage> {
  const parsedMail = await parseEntity(source)
  const text = await extractText(parsedMail)
  const contents = [await readContent(parsedMail, text)]
  if (/^multipart\//i.test(getHeader(parsedMail, 'Content-Type') ?? '')) {
    for (const part of await recoverParts(source)) {
      const entity = await parseEntity(part)
      contents.push({ ...(await readContent(entity, await extractText(entity))), isDamaged: true })
    }
  }
  const recoveredText = contents.slice(1).map((content) => content.text)
  const fingerprint = createFingerprint(parsedMail, joinParagraphs([text, ...recoveredText]))
  return { ...mergeContents(contents), parsedMail, fingerprint }
}

async function readHeadersOnly(source: Buffer): Promise<MimeMessage> {
  const [headers = ''] = source.toString('latin1', 0, MAX_FALLBACK_HEADER_BYTES).split(/\n\r?\n/)
  const headerLines = headers.split('\n', MAX_FALLBACK_HEADER_LINE_COUNT)
  const parsedMail = await parseEntity(Buffer.from(`${headerLines.join('\n')}\n\n`, 'latin1'))
  const bodyHash = createHash('sha256').update(source.subarray(headers.length)).digest('hex')
  const fingerprint = createFingerprint(parsedMail, bodyHash)
  return { ...EMPTY_CONTENT, isDamaged: true, parsedMail, fingerprint }
}

async function parseEntity(source: Buffer): Promise<ParsedMail> {
  const { simpleParser } = await import('mailparser')
  return simpleParser(source, {
    keepCidLinks: true,
    skipTextToHtml: true,
    // mailparser then converts no HTML, and sets `textConversionError` where `text` lacks some.
    maxHtmlLengthToParse: 0,
    checksumAlgo: 'sha256',
  })
}

/** The text parts, with the HTML converted wherever it has no text alternative. */
async function extractText({ text = '', html, textConversionError }: ParsedMail): Promise<string> {
  if (!html || (text.trim() !== '' && !textConversionError)) return text.trim()
  const paragraphs = [text.trim(), await convertHtmlToText(html)]
  // An empty line of `text` stands for each HTML part.
  return joinParagraphs(text.startsWith('\n') ? paragraphs.reverse() : paragraphs)
}

async function readContent({ html, attachments }: ParsedMail, text: string): Promise<MailContent> {
  const parts = await Promise.all(attachments.map((part) => readAttachment(part, text === '')))
  const sample = text.slice(0, CHARSET_SAMPLE_LENGTH)
  const isDamaged = sample.split('\ufffd').length - 1 > sample.length * MAX_UNDECODABLE_SHARE
  return mergeContents([{ text, html: html || '', files: [], isDamaged }, ...parts])
}

async function readAttachment(
  { filename, contentType, content, cid }: Attachment,
  isTextMissing: boolean,
): Promise<MailContent> {
  if (isTnef(content)) return parseTnef(content, isTextMissing)
  // Despite its type, `contentType` is false for an empty header.
  const mime = contentType || ''
  // RFC 2045, section 5.2: a part with an invalid Content-Type is plain text.
  if (!filename && !/^[\w.+-]+\/[\w.+-]+$/.test(mime) && !content.includes(0)) {
    return { ...EMPTY_CONTENT, text: content.toString().replaceAll('\r\n', '\n').trim() }
  }
  const file = { fileName: filename, mime: mime || BINARY_MIME, content, contentId: cid }
  return { ...EMPTY_CONTENT, files: [file] }
}
