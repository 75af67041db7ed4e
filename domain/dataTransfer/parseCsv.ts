import Papa from 'papaparse'
import { Refusal } from '@domain/core/refusal'

/** The event loop runs between chunks, so the screen stays responsive. */
const CHUNK_BYTES = 64 * 1024
const DELIMITERS = [',', ';', '\t', '|']
const MAX_SEARCHED_LINE_COUNT = 50
const MAX_SAMPLE_ROW_COUNT = 200
const MAX_SEARCHED_LENGTH = 20_000

export interface CsvRow {
  /** The line of the file on which the row starts. */
  lineNumber: number
  cells: string[]
}

interface CsvLayout {
  delimiter: string
  /** The line of the file on which the table starts. */
  lineNumber: number
  /** The index in the first chunk at which the table starts. */
  offset: number
}

export interface HeaderCandidate extends CsvLayout {
  line: string
  headings: string[]
}

/** The text of a UTF-8 file in chunks, with normalised line ends. It is never held as one string. */
export function* decodeCsvChunks(bytes: Uint8Array): Generator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true })
  const carriageReturn = '\r'.charCodeAt(0)
  for (let start = 0; start < bytes.length;) {
    let end = start + CHUNK_BYTES
    while (bytes[end - 1] === carriageReturn) end++
    let text: string
    try {
      text = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length })
    } catch {
      throw new Refusal(
        'invalid-argument',
        'This file is not UTF-8 text, so names could come out wrong. Open it in your spreadsheet and save it as “CSV UTF-8”.',
      )
    }
    yield normalizeLineEnds(text)
    start = end
  }
}

/** A file that was converted for Windows twice ends its lines with CR CR LF. */
export function normalizeLineEnds(text: string): string {
  return text.replace(/\r\r?\n|\r/g, '\n')
}

export function isBlankRow(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '')
}

/**
 * Each of the first lines of `text` with each delimiter. papaparse's own guess of the delimiter is
 * misled by a title and by commas within cells.
 */
export function* listHeaderCandidates(text: string): Generator<HeaderCandidate> {
  const searchedText = text.slice(0, MAX_SEARCHED_LENGTH)
  let offset = 0
  for (const [lineIndex, line] of searchedText.split('\n', MAX_SEARCHED_LINE_COUNT).entries()) {
    for (const delimiter of DELIMITERS) {
      const options = { delimiter, newline: '\n', preview: 1 } as const
      const { data, errors } = Papa.parse<string[]>(searchedText.slice(offset), options)
      const headings = errors.length === 0 ? (data[0] ?? []) : []
      yield { lineNumber: lineIndex + 1, offset, delimiter, line, headings }
    }
    offset += line.length + 1
  }
}

/** The first rows of the table, from the first chunk of its file. */
export function parseSampleRows(text: string, { delimiter, offset }: CsvLayout): string[][] {
  const options = { delimiter, newline: '\n', preview: MAX_SAMPLE_ROW_COUNT } as const
  return Papa.parse<string[]>(text.slice(offset), options).data
}

/**
 * Calls `handleRow` for each row of the text in `chunks`. It rejects with what `handleRow` throws, and
 * at an unbalanced quotation mark, after which rows cannot be told apart.
 */
export async function parseCsvRows(
  chunks: Iterable<string>,
  layout: CsvLayout,
  handleRow: (row: CsvRow) => void,
): Promise<void> {
  let { lineNumber, offset } = layout

  /** Returns the text of the last row, which a further chunk can continue unless `isFinal`. */
  function parseText(text: string, isFinal: boolean): string {
    // papaparse would drop a byte order mark itself, and then count `cursor` from after it.
    const input = text.replace(/^\ufeff+/, '')
    const rows: Papa.ParseStepResult<string[]>[] = []
    const { delimiter } = layout
    Papa.parse<string[]>(input, {
      delimiter,
      newline: '\n',
      fastMode: false,
      step: (row) => rows.push(row),
    })
    if (!isFinal) rows.pop()
    for (const { data: cells, errors } of rows) {
      if (errors.length > 0) {
        throw new Refusal(
          'invalid-argument',
          `Line ${lineNumber} has a quotation mark (") that is not closed at the end of its cell. Correct it and choose the file again.`,
        )
      }
      handleRow({ lineNumber, cells })
      lineNumber += cells.join('').split('\n').length
    }
    return input.slice(rows.at(-1)?.meta.cursor ?? 0)
  }

  let buffer = ''
  let parsedLength = 0
  for (const chunk of chunks) {
    buffer += chunk.slice(offset)
    offset = 0
    // An unfinished row is parsed again only once it has doubled, which keeps the cost linear.
    if (buffer.length < 2 * parsedLength) continue
    buffer = parseText(buffer, false)
    parsedLength = buffer.length
    await new Promise((resolve) => setTimeout(resolve, 0))
  }
  parseText(buffer, true)
}
