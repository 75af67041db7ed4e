const MAX_ELEMENT_DEPTH = 150
/** Each level prefixes every line of the text, so the text grows with depth times line count. */
const MAX_INDENT_DEPTH = 12
const FLATTENED_QUOTE_DEPTH = 2

const INDENTING_TAG = /^(blockquote|ol|ul)$/
const BLOCK_TAG = /^(address|article|body|center|dd|div|dt|h[1-6r]|li|p|pre|section|t[dhr])$/
const HIDDEN_TAG = /^(script|style|title)$/

/**
 * Returns `html` unchanged unless it is deeply nested, on which tree-building parsers take quadratic
 * time. Such HTML loses its formatting, and keeps its text, line breaks, links and images.
 */
export async function limitHtmlDepth(html: string): Promise<string> {
  return (await isDeeplyNested(html)) ? flattenHtml(html) : html
}

async function isDeeplyNested(html: string): Promise<boolean> {
  const { Parser } = await import('htmlparser2')
  let elementDepth = 0
  let indentDepth = 0
  let isTooDeep = false

  function changeDepth(name: string, step: number): void {
    elementDepth += step
    if (INDENTING_TAG.test(name)) indentDepth += step
    isTooDeep ||= elementDepth > MAX_ELEMENT_DEPTH || indentDepth > MAX_INDENT_DEPTH
    if (isTooDeep) parser.pause()
  }

  const parser = new Parser({
    onopentagname: (name) => changeDepth(name, 1),
    onclosetag: (name) => changeDepth(name, -1),
  })
  parser.end(html)
  return isTooDeep
}

/** Works on tokens, and so keeps no stack of open elements. */
async function flattenHtml(html: string): Promise<string> {
  const { Tokenizer } = await import('htmlparser2')
  const output: string[] = []
  let openTag = { name: '', startIndex: 0 }
  let quoteDepth = 0
  let isHidden = false
  let isPreformatted = false
  let isLineEmpty = true

  function endLine(): void {
    if (!isLineEmpty) output.push('<br>')
    isLineEmpty = true
  }

  function endOpenTag(endIndex: number): void {
    const { name, startIndex } = openTag
    isHidden = HIDDEN_TAG.test(name) && html[endIndex - 1] !== '/'
    isPreformatted ||= name === 'pre'
    isLineEmpty ||= name === 'br'
    if (name === 'a') output.push('</a>')
    if (/^(a|br|img)$/.test(name)) output.push(html.slice(startIndex, endIndex + 1))
    if (BLOCK_TAG.test(name)) endLine()
    if (name === 'blockquote' && ++quoteDepth <= FLATTENED_QUOTE_DEPTH) output.push('<blockquote>')
  }

  function closeTag(name: string): void {
    isHidden = false
    isPreformatted &&= name !== 'pre'
    if (name === 'a') output.push('</a>')
    if (BLOCK_TAG.test(name)) endLine()
    if (name === 'blockquote' && quoteDepth > 0 && quoteDepth-- <= FLATTENED_QUOTE_DEPTH) {
      output.push('</blockquote>')
    }
  }

  function addText(startIndex: number, endIndex: number): void {
    if (isHidden) return
    const text = html.slice(startIndex, endIndex).replaceAll('<', '&lt;')
    isLineEmpty &&= text.trim() === ''
    output.push(isPreformatted ? text.replaceAll('\n', '<br>') : text)
  }

  const ignoreToken = (): void => undefined
  const tokenizer = new Tokenizer(
    { decodeEntities: false },
    {
      onopentagname(startIndex, endIndex) {
        const name = html.slice(startIndex, endIndex).toLowerCase()
        openTag = { name, startIndex: startIndex - 1 }
      },
      onopentagend: endOpenTag,
      onselfclosingtag: endOpenTag,
      onclosetag: (startIndex, endIndex) =>
        closeTag(html.slice(startIndex, endIndex).toLowerCase()),
      ontext: addText,
      onattribdata: ignoreToken,
      onattribend: ignoreToken,
      onattribentity: ignoreToken,
      onattribname: ignoreToken,
      oncdata: ignoreToken,
      oncomment: ignoreToken,
      ondeclaration: ignoreToken,
      onend: ignoreToken,
      onprocessinginstruction: ignoreToken,
      ontextentity: ignoreToken,
    },
  )
  tokenizer.write(html)
  tokenizer.end()
  return output.join('')
}
