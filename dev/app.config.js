const { expo } = require('../app.json')

// Config plugins matter only to native builds, which start from the repository root.
module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { package: expo.android.package },
  plugins: [],
}
