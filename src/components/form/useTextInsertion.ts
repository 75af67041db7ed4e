import { useRef } from 'react'
import type { TextInputProps } from 'react-native'

interface TextInsertion {
  /** Pass it to the input. */
  onSelectionChange: NonNullable<TextInputProps['onSelectionChange']>
  /** Returns `text` with `addition` at the cursor, or at the end if the input never had one. */
  insertText: (text: string, addition: string) => string
}

export function useTextInsertion(): TextInsertion {
  const cursorIndex = useRef(Infinity)
  return {
    onSelectionChange({ nativeEvent }) {
      cursorIndex.current = nativeEvent.selection.end
    },
    insertText(text, addition) {
      const index = cursorIndex.current
      cursorIndex.current += addition.length
      return text.slice(0, index) + addition + text.slice(index)
    },
  }
}
