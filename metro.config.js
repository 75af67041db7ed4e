const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
// An optional dependency of react-native-calendars, for an agenda list that the app does not use.
config.resolver.blockList = [config.resolver.blockList, /node_modules[\\/]moment[\\/]/].flat()

module.exports = config
