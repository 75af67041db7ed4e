// pdfmake's server-side font set, which @types/pdfmake does not declare.
declare module 'pdfmake/fonts/Roboto.js' {
  import type { TFontDictionary } from 'pdfmake/interfaces'

  const fonts: TFontDictionary
  export default fonts
}
