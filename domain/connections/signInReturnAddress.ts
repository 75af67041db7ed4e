/** The page to which a provider sends the browser after a sign-in. It reopens the app. */
export function getSignInReturnAddress(functionsOrigin: string): string {
  return `${functionsOrigin}/signInReturn`
}
