import { type ReactElement, type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBreakpoint } from '../ui/theme';
import { useCurrentRoute } from './current-route';
import { TopBar } from './tab-bars';

/** On a computer or a wide tablet, puts the tabs above the screens, where they clear the status bar. */
export function TopBarFrame({ children }: { children: ReactNode }): ReactElement {
  const computer = useBreakpoint() === 'computer';
  const shown = useCurrentRoute((route) => computer && route !== undefined && !route.bare);
  const insets = useSafeAreaInsets();
  const cleared = useMemo(() => (insets.top > 0 ? { ...insets, top: 0 } : insets), [insets]);
  return (
    <>
      {shown && <TopBar />}
      <SafeAreaInsetsContext value={shown ? cleared : insets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
