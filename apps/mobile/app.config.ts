import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Junk Market',
  slug: 'junk-market',
  scheme: 'junkmarket',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false } }]],
} satisfies ExpoConfig;
