import { colors, tones } from './theme'

function parseColor(color, backdrop) {
  if (color.startsWith('#')) return color.match(/\w\w/g).map((channel) => parseInt(channel, 16))
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number)
  return [red, green, blue].map(
    (channel, index) => channel * alpha + parseColor(backdrop)[index] * (1 - alpha),
  )
}

/** Relative luminance as WCAG 2 defines it. A translucent colour is blended over a card. */
function calculateLuminance(color) {
  const [red, green, blue] = parseColor(color, colors.card)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

it.each([
  [colors.secondaryText, colors.card],
  [colors.secondaryText, colors.border],
  [colors.text, colors.filledButton],
  [tones.blue.text, colors.border],
  ...Object.values(tones).map(({ text, tint }) => [text, tint]),
])('gives %s on %s a contrast of at least 4.5', (text, background) => {
  expect(
    (calculateLuminance(text) + 0.05) / (calculateLuminance(background) + 0.05),
  ).toBeGreaterThanOrEqual(4.5)
})
