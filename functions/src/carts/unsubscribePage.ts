import { escapeUTF8 as escapeHtml } from 'entities/escape'
import type { Response } from 'express'

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 28rem; margin: 20vh auto 0; padding: 0 1.5rem; overflow-wrap: anywhere }
  button { padding: 0.75rem 1.5rem; border: 0; border-radius: 0.5rem; font: inherit;
    font-weight: 600; color: #fff; background: #2563eb; cursor: pointer }`

interface UnsubscribePage {
  title: string
  message: string
  hasButton?: boolean
}

export function sendUnsubscribePage(
  response: Response,
  { title, message, hasButton }: UnsubscribePage,
): void {
  response.type('html').set({
    'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'",
    'Cache-Control': 'no-store',
    'X-Robots-Tag': 'noindex',
  }).send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
<main>
  <h1>${escapeHtml(title)}</h1>
  <p>${escapeHtml(message)}</p>
  ${hasButton ? '<form method="post"><button>Unsubscribe</button></form>' : ''}
</main>
</html>`)
}
