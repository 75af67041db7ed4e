import type { SplitterChunk } from '@zone-eu/mailsplit'

type MimeNode = Extract<SplitterChunk, { type: 'node' }>

const MAX_RECOVERED_COUNT = 10
const DELIMITER = /^--([^\s"\\]{1,200})[ \t]*\r?\n(?=content-|mime-)/im
const CLOSING_DELIMITER = /^--\S{1,200}--\r?$/gm

/**
 * A parser drops what a multipart holds outside its parts, which is everything if the declared
 * boundary is wrong. Returns each such content as a MIME entity with a corrected header.
 */
export async function recoverParts(source: Buffer): Promise<Buffer[]> {
  const { Splitter } = await import('@zone-eu/mailsplit')
  const chunks: AsyncIterable<SplitterChunk> = new Splitter().end(source)
  const droppedChunksByNode = new Map<MimeNode, Buffer[]>()
  const parentNodes = new Set<MimeNode | false>()
  for await (const chunk of chunks) {
    if (chunk.type === 'data') droppedChunksByNode.get(chunk.node)?.push(chunk.value)
    if (chunk.type !== 'node') continue
    parentNodes.add(chunk.parentNode)
    if (chunk.multipart) droppedChunksByNode.set(chunk, [])
  }

  return [...droppedChunksByNode]
    .flatMap(([node, droppedChunks]) => {
      const content = Buffer.concat(droppedChunks).toString('latin1')
      const boundary = DELIMITER.exec(content)?.[1]
      if (boundary) return `Content-Type: ${node.contentType}; boundary="${boundary}"\n\n${content}`
      const text = content.replace(CLOSING_DELIMITER, '')
      // Beside real parts, such text is only a preamble.
      if (parentNodes.has(node) || text.trim() === '') return []
      return `Content-Type: text/plain; charset=${node.charset || 'utf-8'}\n\n${text}`
    })
    .slice(0, MAX_RECOVERED_COUNT)
    .map((entity) => Buffer.from(entity, 'latin1'))
}
