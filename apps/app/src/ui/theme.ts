import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { type Colors, DARK, LIGHT } from './tokens';

const TABLET_FROM = 640;
const COMPUTER_FROM = 900;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}

/** Builds a style sheet for each theme, once, and returns the hook that picks between them. */
export function makeStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Colors) => Sheet,
): () => Sheet {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles(): Sheet {
    return useColors() === DARK ? dark : light;
  };
}

export function useBreakpoint(): 'phone' | 'tablet' | 'computer' {
  const { width } = useWindowDimensions();
  if (width >= COMPUTER_FROM) return 'computer';
  return width >= TABLET_FROM ? 'tablet' : 'phone';
}
