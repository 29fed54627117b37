import { PixelRatio, Platform } from 'react-native';

const PIXELS_A_REM = 16;

/**
 * A style for the children of a wrapping `Row`. They share its width, and move to separate lines
 * when one would get less than `width`, which grows with the text size that the person has chosen.
 */
export function roomForWords(width: number): object {
  const flexBasis =
    Platform.OS === 'web' ? `${width / PIXELS_A_REM}rem` : width * PixelRatio.getFontScale();
  return { flexGrow: 1, flexShrink: 1, flexBasis };
}
