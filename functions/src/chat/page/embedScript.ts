/**
 * Browser code that runs on the shop's site: a button that opens the chat page in a frame. A shadow
 * root and a constructed stylesheet keep it apart from the shop's styles and `style-src` policy.
 */
export const EMBED_SCRIPT = String.raw`(() => {
  const pageUrl = new URL(document.currentScript.src.replace(/\/embed\.js.*$/, '?panel'))
  const storageKey = 'tilldesk ' + pageUrl.pathname
  const styles = new CSSStyleSheet()
  for (const rule of [
    ':host { all: initial }',
    'button, iframe { position: fixed; right: 20px; bottom: 20px; z-index: 2147483000; border: 0; box-shadow: 0 8px 32px rgb(0 0 0 / 0.28) }',
    'button { min-height: 52px; padding: 0 24px; border-radius: 26px; background: #2563eb; color: #fff; font: 600 16px system-ui, sans-serif; cursor: pointer }',
    'button:focus-visible { outline: 2px solid #2563eb; outline-offset: 3px }',
    'iframe { width: 380px; height: min(620px, 100% - 40px); border-radius: 16px; background: #fff }',
    '@media (max-width: 480px) { iframe { inset: 0; width: 100%; height: 100%; border-radius: 0 } }',
  ]) styles.insertRule(rule, styles.cssRules.length)

  const host = document.createElement('div')
  const root = host.attachShadow({ mode: 'open' })
  const button = Object.assign(document.createElement('button'), { textContent: 'Chat with us' })
  const frame = Object.assign(document.createElement('iframe'), { title: 'Chat', hidden: true, src: pageUrl })
  root.adoptedStyleSheets = [styles]
  root.append(button)

  function reportPanelState() {
    frame.contentWindow.postMessage({ type: 'panel', isOpen: !frame.hidden }, pageUrl.origin)
  }

  function setPanelOpen(isOpen) {
    frame.hidden = !isOpen
    button.hidden = isOpen
    if (frame.isConnected) reportPanelState()
    else root.append(frame)
    const visibleElement = isOpen ? frame : button
    visibleElement.focus()
  }

  function showStatus({ hasConversation, unreadCount }) {
    const noun = unreadCount === 1 ? ' new message' : ' new messages'
    button.textContent = unreadCount > 0 ? unreadCount + noun : 'Chat with us'
    try {
      if (hasConversation) localStorage.setItem(storageKey, 'started')
      else localStorage.removeItem(storageKey)
    } catch {}
  }

  button.addEventListener('click', () => setPanelOpen(true))
  frame.addEventListener('load', reportPanelState)
  addEventListener('message', ({ source, data }) => {
    if (source === null || source !== frame.contentWindow) return
    if (data.type === 'close') setPanelOpen(false)
    if (data.type === 'status') showStatus(data)
  })

  // The frame loads before it is opened only for a visitor who may have a reply waiting.
  try {
    if (localStorage.getItem(storageKey)) root.append(frame)
  } catch {}
  document.body.append(host)
})()
`
