import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Weekleaf',
  slug: 'weekleaf',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: ['expo-calendar', 'expo-contacts'],
};

export default config;
