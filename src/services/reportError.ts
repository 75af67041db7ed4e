/** Reports an unexpected error from which the app recovered. `description` holds no user data. */
export function reportError(description: string, error: unknown): void {
  console.error(description, error)
}
