export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  properties: Partial<Omit<HTMLElementTagNameMap[TagName], 'innerHTML' | 'outerHTML'>>,
): HTMLElementTagNameMap[TagName] {
  return Object.assign(document.createElement(tagName), properties)
}
