const { expo } = require('../app.json');

module.exports = {
  ...expo,
  icon: `.${expo.icon}`,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', lang: 'en-GB' },
  // The native project is built at the root, so its plugins and icons do not apply here.
  plugins: [],
  android: { package: expo.android.package },
};
