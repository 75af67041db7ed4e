import { setStringAsync } from 'expo-clipboard'
import { showSuccess } from './notices'

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text)
  showSuccess('Copied')
}
