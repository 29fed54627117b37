import Constants from 'expo-constants';

const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** A release names its server. In development, the server is on the computer that runs Metro. */
export const API_ADDRESS: string =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') ??
  `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
