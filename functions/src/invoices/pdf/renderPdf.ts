import type pdfmake from 'pdfmake'
import { sanitizeFileName } from '@domain/attachments/fileMetadata'
import { listUserTexts, type DocumentContent } from './documentContent'
import { buildDocumentDefinition } from './documentLayout'
import { createTextFormatter, getFallbackFonts } from './fonts'

export interface PdfFile {
  fileName: string
  content: Buffer
}

/** The same content always gives the same bytes, so a PDF is rendered on demand, not stored. */
export async function renderPdf(content: DocumentContent): Promise<PdfFile> {
  const userText = listUserTexts(content)
    .map(({ text }) => text)
    .join('\n')
  const formatText = await createTextFormatter(userText, content.currency)
  const pdf = (await loadPdfmake()).createPdf(buildDocumentDefinition(content, formatText))
  return { fileName: sanitizeFileName(`${content.number}.pdf`), content: await pdf.getBuffer() }
}

/** Loads pdfmake with Roboto as its main font. It can read the fonts and nothing else. */
export async function loadPdfmake(): Promise<typeof pdfmake> {
  const { default: library } = await import('pdfmake')
  const { default: mainFont } = await import('pdfmake/fonts/Roboto.js')
  const fonts = { ...mainFont, ...getFallbackFonts() }
  const fontPaths = Object.values(fonts).flatMap((family) => Object.values(family))
  library.setFonts(fonts)
  library.setLocalAccessPolicy((path) => fontPaths.includes(path))
  library.setUrlAccessPolicy(() => false)
  return library
}
