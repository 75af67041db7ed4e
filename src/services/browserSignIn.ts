import { createURL } from 'expo-linking'
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser'

// In a browser, the sign-in ends in a pop-up window with this app. The call closes that window.
maybeCompleteAuthSession()

/** The address at which the server's return page reopens this app. */
export function getAppReturnUrl(): string {
  return createURL('signed-in')
}

/** Resolves with the query that the return page forwarded, or undefined if the user cancelled. */
export async function openBrowserSignIn(url: string): Promise<URLSearchParams | undefined> {
  const result = await openAuthSessionAsync(url, getAppReturnUrl())
  return result.type === 'success' ? new URL(result.url).searchParams : undefined
}
