const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  platforms: ['web'],
  plugins: [['expo-router', { sitemap: false }]],
  web: { output: 'single', favicon: require.resolve('../assets/images/icon.png') },
};
