import type { ImageSource } from 'expo-image';

/** The page has already shown this file, so it appears at once. */
export const APP_MARK: ImageSource = { uri: '/icon.svg' };
