import { escapeUTF8 as escapeHtml } from 'entities/escape'
import type { Response } from 'express'

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 28rem; margin: 20vh auto 0; padding: 0 1.5rem; overflow-wrap: anywhere }
  button, a { display: inline-block; padding: 0.75rem 1.5rem; border: 0; border-radius: 0.5rem;
    font: inherit; font-weight: 600; text-decoration: none; color: #fff; background: #2563eb;
    cursor: pointer }`

interface NoticePage {
  title: string
  message: string
  /** Adds a button that posts to the page's own address. */
  submitLabel?: string
  /** Opens `url` at once, with a link for browsers that open an app only on a tap. */
  redirect?: { label: string; url: string }
}

export function sendNoticePage(
  response: Response,
  { title, message, submitLabel, redirect }: NoticePage,
): void {
  response.type('html').set({
    'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'",
    'Cache-Control': 'no-store',
    'X-Robots-Tag': 'noindex',
  }).send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
${redirect ? `<meta http-equiv="refresh" content="0; url=${escapeHtml(redirect.url)}">` : ''}
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
<main>
  <h1>${escapeHtml(title)}</h1>
  <p>${escapeHtml(message)}</p>
  ${submitLabel ? `<form method="post"><button>${escapeHtml(submitLabel)}</button></form>` : ''}
  ${redirect ? `<a href="${escapeHtml(redirect.url)}">${escapeHtml(redirect.label)}</a>` : ''}
</main>
</html>`)
}
