import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  type RouteProp,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, Suspense, useState } from 'react';
import { hideSplash } from '../platform/lifecycle';
import { CrashBoundary } from '../ui/crash-boundary';
import { Loading } from '../ui/states';
import { useBreakpoint, useColors } from '../ui/theme';
import { DARK } from '../ui/tokens';
import { currentRoute, navigationRef } from './go';
import { lazyComponent } from './lazy-component';
import { createLinking, screensIn } from './linking';
import { ROUTES, type Route, type ScreenName, TAB_NAMES, type TabName, tabRoute } from './routes';
import { SCREENS } from './screens';
import { BottomBar, TopBar } from './tab-bars';
import { WATCHERS } from './watchers';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const NO_HEADER = { headerShown: false };
const NO_PARAMS = {};

type Loader = () => Promise<ComponentType<{ params: object }>>;

function stackScreen(name: ScreenName): ReactElement {
  const Content = lazyComponent(SCREENS[name] as Loader);
  function Routed({ route }: { route: RouteProp<ParamListBase> }): ReactElement {
    return (
      <CrashBoundary>
        <Suspense fallback={<Loading />}>
          <Content params={route.params ?? NO_PARAMS} />
        </Suspense>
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

const tabScreens = TAB_NAMES.filter((tab) => screensIn(tab).length > 0).map(tabScreen);
const coveringScreens = screensIn().map(stackScreen);
const watchers = Object.entries(WATCHERS).map(([name, load]) => {
  const Watcher = lazyComponent(load);
  return <Watcher key={name} />;
});

function TabNavigator(): ReactElement {
  const computer = useBreakpoint() === 'computer';
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={NO_HEADER}
      tabBar={({ state }) => !computer && <BottomBar current={state.routes[state.index]?.name} />}
    >
      {tabScreens}
    </Tabs.Navigator>
  );
}

export function Navigator(): ReactElement {
  const colors = useColors();
  const computer = useBreakpoint() === 'computer';
  const [linking] = useState(createLinking);
  const [route, setRoute] = useState<Route>();
  const base = colors === DARK ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ formatter: (options) => `${options?.title ?? 'Order'} · Hospital Cafes` }}
      onReady={() => {
        setRoute(currentRoute());
        hideSplash();
      }}
      onStateChange={() => setRoute(currentRoute())}
    >
      {computer && route && !route.bare && <TopBar current={route.tab} />}
      <Stack.Navigator screenOptions={NO_HEADER}>
        {coveringScreens}
        <Stack.Screen name="Tabs" component={TabNavigator} />
      </Stack.Navigator>
      <CrashBoundary silent>
        <Suspense>{watchers}</Suspense>
      </CrashBoundary>
    </NavigationContainer>
  );
}
