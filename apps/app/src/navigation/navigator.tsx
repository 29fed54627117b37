import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  type RouteProp,
} from '@react-navigation/native';
import { type ComponentType, type ReactElement, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { hideSplash } from '../platform/lifecycle';
import { watchReleases } from '../platform/releases';
import { CrashBoundary } from '../ui/crash-boundary';
import { AboveTabBar } from '../ui/screen';
import { Loading } from '../ui/states';
import { useBreakpoint, useColors } from '../ui/theme';
import { DARK } from '../ui/tokens';
import { currentRoute, go, navigationRef } from './go';
import { lazyComponent } from './lazy-component';
import { createLinking, screensIn } from './linking';
import { Stack, Tabs } from './navigators';
import { mayReload } from './reloading';
import { ROUTES, type Route, type ScreenName, TAB_NAMES, type TabName, tabRoute } from './routes';
import { SCREENS } from './screens';
import { BottomBar, TopBar } from './tab-bars';
import { WATCHERS } from './watchers';

const NO_HEADER = { headerShown: false };
const NO_PARAMS = {};

type Loader = () => Promise<ComponentType<{ params: object }>>;

/** Fetched in this order once the first screen shows, so that an order never waits for code. */
const ORDERING_PATH: ScreenName[] = ['PickupTime', 'Menu', 'Item', 'Checkout', 'OrderStatus'];

const preloads = new Map<ScreenName, () => Promise<unknown>>();
const releases = watchReleases(mayReload);

async function preloadOrderingPath(): Promise<void> {
  for (const name of ORDERING_PATH) await preloads.get(name)?.();
}

/** Keeps the splash up until the first screen has its code. A failure shows on the screen itself. */
async function finishOpening(): Promise<void> {
  const first = navigationRef.getCurrentRoute()?.name as ScreenName;
  await preloads
    .get(first)?.()
    .catch(() => undefined);
  requestAnimationFrame(() => {
    const chosen = hideSplash();
    if (chosen) go(chosen as 'PickupTime' | 'SignIn' | 'Register');
  });
  if (Platform.OS === 'web') await preloadOrderingPath().catch(() => undefined);
  // Last, since it downloads every other screen over the same Wi-Fi.
  releases.install();
}

function stackScreen(name: ScreenName): ReactElement {
  const { Component: Content, preload } = lazyComponent(SCREENS[name] as Loader, <Loading />);
  preloads.set(name, preload);
  function Routed({ route }: { route: RouteProp<ParamListBase> }): ReactElement {
    return (
      <CrashBoundary>
        <Content params={route.params ?? NO_PARAMS} />
      </CrashBoundary>
    );
  }
  const options = { title: ROUTES[name].title };
  return <Stack.Screen key={name} name={name} component={Routed} options={options} />;
}

function tabScreen(tab: TabName): ReactElement {
  const screens = screensIn(tab).map(stackScreen);
  function TabStack(): ReactElement {
    return <Stack.Navigator screenOptions={NO_HEADER}>{screens}</Stack.Navigator>;
  }
  return <Tabs.Screen key={tab} name={tabRoute(tab)} component={TabStack} />;
}

const tabScreens = TAB_NAMES.map(tabScreen);
const coveringScreens = screensIn().map(stackScreen);
const watchers = Object.entries(WATCHERS).map(([name, load]) => {
  const Watcher = lazyComponent(load).Component;
  return (
    <CrashBoundary key={name} silent>
      <Watcher />
    </CrashBoundary>
  );
});

function TabNavigator(): ReactElement {
  const computer = useBreakpoint() === 'computer';
  return (
    <AboveTabBar value={!computer}>
      <Tabs.Navigator
        backBehavior="fullHistory"
        screenOptions={NO_HEADER}
        tabBar={({ state }) => !computer && <BottomBar current={state.routes[state.index]?.name} />}
      >
        {tabScreens}
      </Tabs.Navigator>
    </AboveTabBar>
  );
}

export function Navigator(): ReactElement {
  const colors = useColors();
  const computer = useBreakpoint() === 'computer';
  const [linking] = useState(createLinking);
  const [route, setRoute] = useState<Route>();
  // A new theme would redraw every navigator on each move.
  const theme = useMemo(() => {
    const base = colors === DARK ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [colors]);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: (options) => `${options?.title ?? 'Order'} · Hospital Cafes` }}
      onReady={() => {
        setRoute(currentRoute());
        void finishOpening();
      }}
      onStateChange={() => {
        setRoute(currentRoute());
        releases.onScreenChange();
      }}
    >
      {computer && route && !route.bare && <TopBar current={route.tab} />}
      <Stack.Navigator screenOptions={NO_HEADER}>
        {coveringScreens}
        <Stack.Screen name="Tabs" component={TabNavigator} />
      </Stack.Navigator>
      {route && watchers}
    </NavigationContainer>
  );
}
