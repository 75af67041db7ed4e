import {
  isCoveredByMainFont,
  listUnprintableCharacters,
  normalizePrintedText,
} from '@domain/invoices/printableText'
import { requireNatively } from '@test/support/requireNatively'
import { createTextFormatter, getFallbackFonts } from './fonts'

jest.mock('fontkit', () => requireNatively('fontkit'))

const PRINTED_CHARACTERS = Array.from({ length: 0x30000 }, (_, codePoint) =>
  String.fromCodePoint(codePoint),
)
  .filter((character) => character !== '\n' && listUnprintableCharacters(character).length === 0)
  .flatMap((character) => [...normalizePrintedText(character)])

function listMissingGlyphs(characters, fontPaths) {
  const fonts = fontPaths.map((path) => requireNatively('fontkit').openSync(path))
  return characters.filter(
    (character) => !fonts.some((font) => font.hasGlyphForCodePoint(character.codePointAt(0))),
  )
}

describe.each(['normal', 'bold'])('in the %s weight', (weight) => {
  it('the main font has every character that is printed with it', () => {
    const { Roboto } = requireNatively('pdfmake/fonts/Roboto.js')

    expect(
      listMissingGlyphs(PRINTED_CHARACTERS.filter(isCoveredByMainFont), [Roboto[weight]]),
    ).toEqual([])
  })

  it('a fallback font has every other character that the editor accepts', () => {
    const characters = PRINTED_CHARACTERS.filter((character) => !isCoveredByMainFont(character))
    const fontPaths = Object.values(getFallbackFonts()).map((family) => family[weight])

    expect(listMissingGlyphs(characters, fontPaths)).toEqual([])
  })
})

it('romanises the text of an earlier release that no font covers', async () => {
  const name = 'Zoë सीता'

  const formatText = await createTextFormatter(name, 'USD')

  expect(formatText(name)).toEqual([{ text: 'Zoë siitaa' }])
})
