import type { StyleDictionary } from 'pdfmake/interfaces'

/** In points. */
export const PAGE_MARGIN = 48
/** The width of an A4 page between its margins. */
export const CONTENT_WIDTH = 595 - 2 * PAGE_MARGIN

export const PRINT_COLORS = {
  text: '#18181b',
  secondaryText: '#52525b',
  rule: '#d4d4d8',
  green: '#047857',
  red: '#b91c1c',
}

export const TEXT_STYLES: StyleDictionary = {
  title: { fontSize: 24, bold: true },
  name: { fontSize: 11, bold: true },
  label: { fontSize: 8.5, bold: true, color: PRINT_COLORS.secondaryText },
  secondary: { color: PRINT_COLORS.secondaryText },
  amount: { alignment: 'right' },
  total: { fontSize: 12, bold: true },
}
