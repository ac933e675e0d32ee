module.exports = {
  name: 'Shot Analysis',
  slug: 'shot-analysis',
  scheme: 'shotanalysis',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, baseUrl: '/app' },
};
