import { MAX_CHAT_TEXT_LENGTH } from '../../../../domain/chat/appendMessage'
import { MAX_NAME_LENGTH } from '../../../../domain/values/text'
import { API_SCRIPT } from './apiScript'
import { COMPOSER_SCRIPT } from './composerScript'
import { LOG_SCRIPT } from './logScript'
import { PAGE_STYLES } from './pageStyles'
import { POLLING_SCRIPT } from './pollingScript'

/** The parts form one module, so each can call the functions of the others. */
export const PAGE_SCRIPT = [API_SCRIPT, LOG_SCRIPT, COMPOSER_SCRIPT, POLLING_SCRIPT].join('')

function renderIcon(path: string): string {
  return `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`
}

/** `businessNameHtml` is already escaped. */
export function renderPage(businessNameHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
  <meta name="robots" content="noindex">
  <title>Chat with ${businessNameHtml}</title>
  <style>${PAGE_STYLES}</style>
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
      <label>Your name <input name="visitorName" autocomplete="name" maxlength="${MAX_NAME_LENGTH}" required></label>
      <label>Email (optional) <input name="email" type="email" autocomplete="email" maxlength="254"></label>
      <label>Your message <textarea name="text" rows="4" dir="auto" maxlength="${MAX_CHAT_TEXT_LENGTH}" required></textarea></label>
      <button name="submitButton" class="filled">Start chat</button>
    </form>
    <div id="history" tabindex="0" role="region" aria-label="Conversation" hidden>
      <button id="earlier" class="link" hidden>Show earlier messages</button>
      <div id="log" role="log"></div>
      <div id="unsent" aria-live="polite"></div>
    </div>
    <form id="composer" hidden>
      <input name="file" type="file" hidden>
      <button id="attach" type="button" class="icon" aria-label="Send a file">${renderIcon('M12 5v14M5 12h14')}</button>
      <textarea name="text" rows="1" dir="auto" aria-label="Message" placeholder="Write a message" maxlength="${MAX_CHAT_TEXT_LENGTH}"></textarea>
      <button class="icon filled" aria-label="Send">${renderIcon('M12 19V5M6 11l6-6 6 6')}</button>
    </form>
  </main>
  <script type="module">${PAGE_SCRIPT}</script>
</body>
</html>`
}
