require('react-native-gesture-handler/jestSetup')

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons')
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))

// Like the preset's mock, but it reports a dismissal as iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { Component, createElement } = require('react')
  class Modal extends Component {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) this.props.onDismiss?.()
    }
    render() {
      return this.props.visible ? createElement('Modal', this.props) : null
    }
  }
  return { __esModule: true, default: Modal }
})
