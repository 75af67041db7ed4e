import type { ReactElement } from 'react'
import { Linking } from 'react-native'
import { getChatPageUrl, getEmbedTag } from '@domain/chat/chatPageUrl'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { Row } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useDependencies } from '@/dependencies'
import { copyText } from '@/services/clipboard'
import { useBusiness } from '@/store/hooks/useBusiness'

export function WebsiteChatScreen(): ReactElement {
  const { functionsOrigin } = useDependencies().firebase
  const businessId = useBusiness().id
  const embedTag = getEmbedTag(functionsOrigin, businessId)
  const pageUrl = getChatPageUrl(functionsOrigin, businessId)
  return (
    <Screen title="Website chat">
      <ScrollContent>
        <Section title="Add it to your site">
          <Text color="secondary">
            Paste this tag into your shop’s theme, just before {'</body>'}. Every page then has a
            “Chat with us” button, and visitors’ messages arrive under Chat.
          </Text>
          <Card>
            <Text selectable>{embedTag}</Text>
          </Card>
          <Button label="Copy tag" icon="copy-outline" onPress={() => copyText(embedTag)} />
        </Section>
        <Section title="Or share a link">
          <Text color="secondary">
            The same chat as a page of its own, for a social profile or an email signature.
          </Text>
          <Card>
            <Text selectable>{pageUrl}</Text>
          </Card>
          <Row isWrapping>
            <Button
              variant="secondary"
              label="Copy link"
              isFlexible
              onPress={() => copyText(pageUrl)}
            />
            <Button
              variant="secondary"
              label="Try it out"
              isFlexible
              onPress={() => Linking.openURL(pageUrl)}
            />
          </Row>
        </Section>
      </ScrollContent>
    </Screen>
  )
}
