import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hospital Cafes',
  slug: 'hospital-cafe',
  scheme: 'hospitalcafe',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'au.hospitalcafe.app', supportsTablet: true },
  android: {
    package: 'au.hospitalcafe.app',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#14573F' },
  },
  web: { output: 'single', lang: 'en-AU' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 144,
        backgroundColor: '#FAF7F2',
        dark: { backgroundColor: '#121614' },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
};

export default config;
