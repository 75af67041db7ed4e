import { execFileSync } from 'node:child_process'
import createConfig from './app.config'

describe('the generated native configuration', () => {
  let ios, android

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      { cwd: __dirname, env: { ...process.env, EXPO_OFFLINE: '1' }, encoding: 'utf8' },
    )
    ;({ ios, android } = JSON.parse(output)._internal.modResults)
  })

  it('adopts the scene life cycle, without which iOS 27 asserts at launch', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    })
  })

  it.each([
    'NSCalendarsFullAccessUsageDescription',
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('explains %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Tilldesk /)
  })

  it('entitles the iOS app to push', () => {
    expect(ios.entitlements).toHaveProperty('aps-environment')
  })

  it('registers the URL scheme on iOS', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('tilldesk')
  })

  it('registers the URL scheme on Android', () => {
    const [mainActivity] = android.manifest.manifest.application[0].activity

    expect(mainActivity['intent-filter'].flatMap(({ data = [] }) => data)).toEqual([
      { $: { 'android:scheme': 'tilldesk' } },
    ])
  })

  it.each(['SYSTEM_ALERT_WINDOW', 'RECORD_AUDIO'])('removes the permission %s', (name) => {
    expect(android.manifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    })
  })

  it('gives FCM the icon for a push that arrives in the background', () => {
    expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
      $: {
        'android:name': 'com.google.firebase.messaging.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    })
  })

  it('keeps the layout left-to-right on iOS', () => {
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false)
  })

  it('keeps the layout left-to-right on Android', () => {
    const strings = android.strings.resources.string

    expect(strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false')
  })
})

it('refuses a store build without the page about account deletion', () => {
  jest.replaceProperty(process, 'env', {
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://shop.example/privacy',
  })

  expect(() => createConfig({ config: {} })).toThrow(
    'A store build needs an https:// URL in EXPO_PUBLIC_ACCOUNT_DELETION_URL',
  )
})
