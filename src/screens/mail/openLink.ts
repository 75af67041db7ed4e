import { Linking } from 'react-native'
import { showWarning } from '@/services/notices'

/** Opens a link of a mail in another app. Any other scheme, such as an app's own, is ignored. */
export function openLink(url: string): void {
  if (!/^(https?|mailto|tel):/i.test(url)) return
  Linking.openURL(url).catch(() => showWarning('No app on this phone can open that link.'))
}
