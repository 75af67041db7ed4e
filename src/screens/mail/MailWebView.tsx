import { useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { WebView } from 'react-native-webview'
import type { MailBodyRequest } from '@domain/mailThreads/commands'
import { Banner } from '@/components/Banner'
import { colors, spacing } from '@/theme'
import { createMailDocument, hasRemoteImages } from './mailDocument'
import { openLink } from './openLink'

interface MailWebViewProps {
  body: string
  format: MailBodyRequest['format']
}

export function MailWebView({ body, format }: MailWebViewProps): ReactElement {
  const [allowsRemoteImages, setAllowsRemoteImages] = useState(false)
  const source = useMemo(
    () => ({ html: createMailDocument(body, format, allowsRemoteImages) }),
    [body, format, allowsRemoteImages],
  )
  return (
    <>
      {format === 'html' && !allowsRemoteImages && hasRemoteImages(body) && (
        <View style={styles.banner}>
          <Banner
            tone="neutral"
            icon="eye-off-outline"
            message="Images are hidden, so the sender cannot tell that you opened this."
            action={{ label: 'Show images', onPress: () => setAllowsRemoteImages(true) }}
          />
        </View>
      )}
      <WebView
        aria-label="Message content"
        source={source}
        javaScriptEnabled={false}
        incognito
        allowsLinkPreview={false}
        setSupportMultipleWindows={false}
        // The WebView itself would hand a URL of any scheme outside this list to the system.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={handleNavigation}
        style={styles.page}
      />
    </>
  )
}

/** Opens a link in another app, and returns whether the WebView may load `url` itself. */
function handleNavigation({ url }: { url: string }): boolean {
  openLink(url)
  return url === 'about:blank'
}

const styles = StyleSheet.create({
  banner: { padding: spacing.sm },
  page: { flex: 1, backgroundColor: colors.paper },
})
