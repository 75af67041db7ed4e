import { limitHtmlDepth } from './limitHtmlDepth'

const PRESENTATION_ATTRIBUTES = [
  ...['style', 'dir', 'align', 'valign', 'width', 'height', 'color', 'bgcolor', 'face', 'size'],
  ...['border', 'cellpadding', 'cellspacing', 'colspan', 'rowspan'],
]

/**
 * Keeps text, layout, links and images, and drops scripts, forms, frames and style sheets. An
 * embedded image's source changes from `cid:<Content-ID>` to `cid:<attachment id>`.
 */
export async function sanitizeMailHtml(
  html: string,
  attachmentIdsByContentId: Map<string, string>,
): Promise<string> {
  const { default: sanitizeHtml } = await import('sanitize-html')
  return sanitizeHtml(await limitHtmlDepth(html), {
    allowedTags: [...sanitizeHtml.defaults.allowedTags, 'img', 'font', 'center'],
    nonTextTags: ['script', 'style', 'textarea', 'option', 'title', 'xmp'],
    allowedAttributes: { '*': PRESENTATION_ATTRIBUTES, a: ['href'], img: ['src', 'alt'] },
    allowedSchemes: ['http', 'https', 'mailto', 'tel'],
    allowedSchemesByTag: { img: ['http', 'https', 'data', 'cid'] },
    allowProtocolRelative: false,
    // The viewer's Content Security Policy keeps inline styles from loading anything.
    parseStyleAttributes: false,
    transformTags: {
      img(tagName, attribs) {
        const id = attachmentIdsByContentId.get(attribs.src?.replace(/^cid:/, '') ?? '')
        return { tagName, attribs: id === undefined ? attribs : { ...attribs, src: `cid:${id}` } }
      },
    },
  })
}
