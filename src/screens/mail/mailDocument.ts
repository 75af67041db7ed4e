import type { MailBodyRequest } from '@domain/mailThreads/commands'
import { spacing, typography } from '@/theme'

const STYLE_SHEET = `
  body { margin: ${spacing.lg}px; font: ${typography.paragraph.fontSize}px/1.45 system-ui, sans-serif; overflow-wrap: break-word }
  img { max-width: 100%; height: auto }
  table { max-width: 100% }
  pre { font: inherit; white-space: pre-wrap }
`

export function hasRemoteImages(html: string): boolean {
  return /src="https?:|url\(/i.test(html)
}

/** Wraps a mail's body in a page whose Content Security Policy lets nothing but images load. */
export function createMailDocument(
  body: string,
  format: MailBodyRequest['format'],
  allowsRemoteImages: boolean,
): string {
  const imageSources = allowsRemoteImages ? 'data: https: http:' : 'data:'
  const policy = `default-src 'none'; form-action 'none'; style-src 'unsafe-inline'; img-src ${imageSources}`
  const content =
    format === 'html' ? body : `<pre>${body.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</pre>`
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta http-equiv="X-DNS-Prefetch-Control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width">
<style>${STYLE_SHEET}</style>
<body dir="auto">${content}</body>`
}
