import { createHash } from 'node:crypto'
import { escapeUTF8 } from 'entities'
import { MAX_ATTACHMENT_BYTES } from '@domain/attachments/limits'
import { MAX_CHAT_TEXT_LENGTH } from '@domain/chat/appendMessage'
import { MAX_NAME_LENGTH } from '@domain/core/values/text'
import pageStyles from '../../chatPage/page.css?bundle'
import pageScript from '../../chatPage/page.ts?bundle'

function getHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`
}

/** Allows the page's one script and stylesheet. Trusted Types makes every HTML sink throw. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${getHashSource(pageScript)}`,
  `style-src ${getHashSource(pageStyles)}`,
  "connect-src 'self'",
  'img-src blob:',
  "base-uri 'none'",
  "form-action 'none'",
  "require-trusted-types-for 'script'",
].join('; ')

function renderIcon(path: string): string {
  return `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`
}

export function renderPage(businessName: string): string {
  const businessNameHtml = escapeUTF8(businessName)
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
  <meta name="robots" content="noindex">
  <title>Chat with ${businessNameHtml}</title>
  <style>${pageStyles}</style>
</head>
<body>
  <header>
    <div>
      <h1>${businessNameHtml}</h1>
      <p>We’ll answer right here.</p>
    </div>
    <button id="close" class="icon" aria-label="Close chat" hidden>${renderIcon('M6 6l12 12M18 6L6 18')}</button>
  </header>
  <main>
    <p id="notice" role="alert"></p>
    <noscript>Please turn on JavaScript to chat with us.</noscript>
    <form id="start" hidden>
      <h2>How can we help?</h2>
      <label>Your name <input id="name" autocomplete="name" maxlength="${MAX_NAME_LENGTH}" required></label>
      <label>Email (optional) <input id="email" type="email" autocomplete="email" maxlength="254"></label>
      <label>Your message <textarea id="first-text" rows="4" dir="auto" maxlength="${MAX_CHAT_TEXT_LENGTH}" required></textarea></label>
      <button id="start-button" class="filled">Start chat</button>
    </form>
    <div id="history" tabindex="0" role="region" aria-label="Conversation" hidden>
      <button id="earlier" class="link" hidden>Show earlier messages</button>
      <div id="log" role="log"></div>
      <div id="unsent" aria-live="polite"></div>
    </div>
    <form id="composer" hidden>
      <input id="file" type="file" data-max-bytes="${MAX_ATTACHMENT_BYTES}" hidden>
      <button id="attach" type="button" class="icon" aria-label="Send a file">${renderIcon('M12 5v14M5 12h14')}</button>
      <textarea id="text" rows="1" dir="auto" aria-label="Message" placeholder="Write a message" maxlength="${MAX_CHAT_TEXT_LENGTH}"></textarea>
      <button class="icon filled" aria-label="Send">${renderIcon('M12 19V5M6 11l6-6 6 6')}</button>
    </form>
  </main>
  <script type="module">${pageScript}</script>
</body>
</html>`
}
