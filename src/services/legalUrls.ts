interface LegalUrls {
  privacyPolicyUrl: string | undefined
  accountDeletionUrl: string | undefined
}

/** The operator's web pages. `app.config.js` requires both for a store build. */
export function readLegalUrls(): LegalUrls {
  return {
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || undefined,
    accountDeletionUrl: process.env.EXPO_PUBLIC_ACCOUNT_DELETION_URL || undefined,
  }
}
