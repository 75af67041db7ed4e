import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from '@/components/Text'
import { openLink } from './openLink'

/** A web address without the punctuation that follows it in a sentence. */
const URL_PATTERN = /(https?:\/\/[^\s<>[\]"]*[^\s<>[\]".,;:!?')…])/i

interface LinkedTextProps {
  text: string
}

/** A paragraph whose web addresses can be tapped. */
export function LinkedText({ text }: LinkedTextProps): ReactElement {
  return (
    <Text variant="paragraph" selectable>
      {text.split(URL_PATTERN).map((part, index) =>
        URL_PATTERN.test(part) ? (
          <Text
            key={index}
            role="link"
            variant="paragraph"
            color="blue"
            style={styles.link}
            onPress={() => openLink(part)}
          >
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  )
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
})
