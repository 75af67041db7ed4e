import Papa from 'papaparse'
import { Refusal } from '@domain/core/refusal'

/** In bytes or characters. The event loop runs between chunks, so the screen stays responsive. */
const CHUNK_SIZE = 64 * 1024

export interface CsvRow {
  /** The line of the file on which the row starts. */
  lineNumber: number
  cells: string[]
}

interface CsvLayout {
  delimiter: string
  /** The line of the file with which the text starts. */
  lineNumber: number
}

export async function decodeUtf8(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true })
  const parts: string[] = []
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    const end = offset + CHUNK_SIZE
    try {
      parts.push(decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length }))
    } catch {
      throw new Refusal(
        'invalid-argument',
        'This file is not UTF-8 text, so names could come out wrong. Open it in your spreadsheet and save it as “CSV UTF-8”.',
      )
    }
    await new Promise((resolve) => setTimeout(resolve, 0))
  }
  return parts.join('')
}

export function normalizeLineEnds(text: string): string {
  return text.replace(/\r*\n|\r/g, '\n')
}

export function parseFirstRow(text: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: 1 })
  return errors.length === 0 ? (data[0] ?? []) : []
}

/**
 * Calls `handleRow` for each row of `text`, whose line ends must be normalised. It rejects with what
 * `handleRow` throws, and at an unbalanced quotation mark, after which rows cannot be told apart.
 */
export function parseCsvRows(
  text: string,
  layout: CsvLayout,
  handleRow: (row: CsvRow) => void,
): Promise<void> {
  let { lineNumber } = layout

  function handleChunk({ data, errors }: Papa.ParseResult<string[]>): void {
    data.forEach((cells, rowIndex) => {
      if (errors.some((error) => error.row === rowIndex)) {
        throw new Refusal(
          'invalid-argument',
          `Line ${lineNumber} has a quotation mark (") that is not closed at the end of its cell. Correct it and choose the file again.`,
        )
      }
      handleRow({ lineNumber, cells })
      lineNumber += cells.join('').split('\n').length
    })
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: layout.delimiter,
      newline: '\n',
      chunkSize: CHUNK_SIZE,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause()
        try {
          handleChunk(results)
          setTimeout(() => parser.resume(), 0)
        } catch (error) {
          reject(error)
        }
      },
      complete: () => resolve(),
    })
  })
}
