const MAX_FILE_COUNT = 1000

export interface MailFile {
  fileName: string | undefined
  mime: string
  content: Buffer
  /** The id by which the HTML embeds the file. */
  contentId?: string
}

/** The body and files of a mail, or of one container within it. */
export interface MailContent {
  text: string
  /** Not sanitised. Empty if there is no HTML part. */
  html: string
  files: MailFile[]
  /** Whether some of it may be missing. */
  isDamaged: boolean
}

export const EMPTY_CONTENT: MailContent = { text: '', html: '', files: [], isDamaged: false }

export function mergeContents(contents: MailContent[]): MailContent {
  const files = contents.flatMap((content) => content.files)
  return {
    text: joinParagraphs(contents.map(({ text }) => text)),
    html: joinParagraphs(contents.map(({ html }) => html)),
    files: files.slice(0, MAX_FILE_COUNT),
    isDamaged: files.length > MAX_FILE_COUNT || contents.some(({ isDamaged }) => isDamaged),
  }
}

export function joinParagraphs(paragraphs: string[]): string {
  return [...new Set(paragraphs)].filter((paragraph) => paragraph !== '').join('\n\n')
}
