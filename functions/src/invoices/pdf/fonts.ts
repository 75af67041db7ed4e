import { readFile } from 'node:fs/promises'
import { memoize } from '@domain/core/values/memoize'
import {
  isCoveredByMainFont,
  normalizePrintedText,
  replaceUnprintableText,
} from '@domain/invoices/printableText'

/** pdfmake reads a font's file only for a document that uses the font. */
export function getFallbackFonts(): Record<FallbackFont, Record<'normal' | 'bold', string>> {
  return {
    Chinese: {
      normal:
        require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
      bold: require.resolve('@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf'),
    },
    Japanese: {
      normal:
        require.resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'),
      bold: require.resolve('@expo-google-fonts/noto-sans-jp/500Medium/NotoSansJP_500Medium.ttf'),
    },
    Korean: {
      normal:
        require.resolve('@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf'),
      bold: require.resolve('@expo-google-fonts/noto-sans-kr/500Medium/NotoSansKR_500Medium.ttf'),
    },
  }
}

const FALLBACK_FONTS = ['Chinese', 'Japanese', 'Korean'] as const
type FallbackFont = (typeof FALLBACK_FONTS)[number]

interface TextRun {
  text: string
  /** Undefined for the main font. */
  font?: FallbackFont
}

/** Splits a user's text into runs of one font each. */
export type TextFormatter = (text: string) => TextRun[]

const loadCodePoints = memoize(async (fontPath: string): Promise<Set<number>> => {
  const { create } = await import('fontkit')
  const font = create(await readFile(fontPath))
  return new Set('characterSet' in font ? font.characterSet : [])
})

/** The three languages draw shared characters differently, so the document's own comes first. */
function listFontsByPreference(text: string, currency: string): FallbackFont[] {
  const preferredFonts: FallbackFont[] = []
  if (/[\p{Script=Hiragana}\p{Script=Katakana}]/u.test(text) || currency === 'JPY') {
    preferredFonts.push('Japanese')
  }
  if (/\p{Script=Hangul}/u.test(text)) preferredFonts.push('Korean')
  return [...new Set([...preferredFonts, ...FALLBACK_FONTS])]
}

/** Chooses a font for each character of `documentText`, and opens only the fonts that takes. */
export async function createTextFormatter(
  documentText: string,
  currency: string,
): Promise<TextFormatter> {
  const normalizedText = normalizePrintedText(documentText)
  const fontsByCharacter = new Map<string, FallbackFont>()
  const uncovered = new Set(
    [...new Set(normalizedText)].filter((text) => !isCoveredByMainFont(text)),
  )
  for (const font of listFontsByPreference(normalizedText, currency)) {
    if (uncovered.size === 0) break
    const codePoints = await loadCodePoints(getFallbackFonts()[font].normal)
    for (const character of uncovered) {
      if (!codePoints.has(character.codePointAt(0) ?? 0)) continue
      fontsByCharacter.set(character, font)
      uncovered.delete(character)
    }
  }

  // Only an invoice that an earlier release issued can hold text that no font covers.
  const { transliterate } = await import('transliteration')
  return (text) => {
    const runs: TextRun[] = []
    for (const character of replaceUnprintableText(text, transliterate)) {
      const font = fontsByCharacter.get(character)
      const lastRun = runs.at(-1)
      if (lastRun && lastRun.font === font) lastRun.text += character
      else runs.push({ text: character, ...(font && { font }) })
    }
    return runs
  }
}
