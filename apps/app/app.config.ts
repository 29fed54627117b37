import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hospital Cafes',
  slug: 'hospital-cafe',
  scheme: 'hospitalcafe',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'au.hospitalcafe.app', supportsTablet: true },
  android: { package: 'au.hospitalcafe.app' },
  web: { output: 'single', lang: 'en-AU' },
  plugins: [['expo-secure-store', { faceIDPermission: false }], 'expo-web-browser'],
};

export default config;
