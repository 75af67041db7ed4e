import type { InputProps } from '../Input'

/** Spread it into a `TextField` whose one line of text should wrap instead of scrolling sideways. */
export const WRAPPING_LINE = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  returnKeyType: 'done',
  style: { minHeight: 0 },
} satisfies Partial<InputProps>
