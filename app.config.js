const STORE_VARIABLE_NAMES = ['EXPO_PUBLIC_PRIVACY_POLICY_URL', 'EXPO_PUBLIC_ACCOUNT_DELETION_URL']

module.exports = ({ config }) => {
  const { env } = process
  const invalidNames = STORE_VARIABLE_NAMES.filter((name) => !env[name]?.startsWith('https://'))
  if (env.EAS_BUILD_PROFILE === 'production' && invalidNames.length > 0) {
    throw new Error(`A store build needs an https:// URL in ${invalidNames.join(' and ')}`)
  }
  return {
    ...config,
    // The file belongs to one Firebase project, so it stays outside the repository.
    android: { ...config.android, googleServicesFile: env.GOOGLE_SERVICES_JSON },
  }
}
