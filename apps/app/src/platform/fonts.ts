import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

export type Weight = 400 | 600 | 700 | 800;

export function loadFonts(): Promise<void> {
  return loadAsync({
    Figtree400: Figtree_400Regular,
    Figtree600: Figtree_600SemiBold,
    Figtree700: Figtree_700Bold,
    Figtree800: Figtree_800ExtraBold,
  });
}

export function typeface(weight: Weight): TextStyle {
  return { fontFamily: `Figtree${weight}` };
}

/** Phones take the limit on growth as a prop of the text instead. */
export function textSize(fontSize: number, lineHeight: number, _mostGrowth?: number): TextStyle {
  return { fontSize, lineHeight };
}
