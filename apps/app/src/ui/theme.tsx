import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { type Colors, DARK, LIGHT } from './tokens';

const TABLET_FROM = 640;
const COMPUTER_FROM = 900;

type Breakpoint = 'phone' | 'tablet' | 'computer';

const ColorsContext = createContext(LIGHT);
const BreakpointContext = createContext<Breakpoint>('phone');

/** Listens to the system once, on behalf of every word and icon on the screen. */
export function Theme({ children }: { children: ReactNode }): ReactElement {
  const colors = useColorScheme() === 'dark' ? DARK : LIGHT;
  const { width } = useWindowDimensions();
  return (
    <ColorsContext value={colors}>
      <BreakpointContext value={breakpointAt(width)}>{children}</BreakpointContext>
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Returns a hook for the theme's style sheet, which is built once, when it is first needed. */
export function makeStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Colors) => Sheet,
): () => Sheet {
  const sheets = new Map<Colors, Sheet>();
  return function useStyles(): Sheet {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}

export function useBreakpoint(): Breakpoint {
  return use(BreakpointContext);
}

function breakpointAt(width: number): Breakpoint {
  if (width >= COMPUTER_FROM) return 'computer';
  return width >= TABLET_FROM ? 'tablet' : 'phone';
}
