export function getChatPageUrl(functionsOrigin: string, businessId: string): string {
  return `${functionsOrigin}/chat/${businessId}`
}

/** The one tag with which a shop adds the chat page to its site. */
export function getEmbedTag(functionsOrigin: string, businessId: string): string {
  return `<script src="${getChatPageUrl(functionsOrigin, businessId)}/embed.js" defer></script>`
}
