import type { ImageSource } from 'expo-image';

export const APP_MARK: ImageSource = require('../../assets/icon.png');
