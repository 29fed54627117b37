import {
  findFocusedRoute,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { linkPrefixes } from '../platform/lifecycle';
import { ROUTES, type ScreenName, TAB_HOMES, TAB_NAMES, type TabName, tabRoute } from './routes';

/** The screens inside a tab, or with no tab those that cover the tabs. */
export function screensIn(tab?: TabName): ScreenName[] {
  return (Object.keys(ROUTES) as ScreenName[]).filter((name) => ROUTES[name].tab === tab);
}

function pathsIn(tab?: TabName): Record<string, string> {
  return Object.fromEntries(screensIn(tab).map((name) => [name, ROUTES[name].path]));
}

export function createLinking(): LinkingOptions<ParamListBase> {
  const tabs = TAB_NAMES.map((tab) => [
    tabRoute(tab),
    { initialRouteName: TAB_HOMES[tab], screens: pathsIn(tab) },
  ]);
  const screens: Record<string, string | object> = {
    ...pathsIn(),
    Tabs: { screens: Object.fromEntries(tabs) },
  };
  return { prefixes: linkPrefixes(), config: { screens } };
}

/** The tab that an address leads to, if any. */
export function tabAt(path: string): TabName | undefined {
  const state = getStateFromPath(path, createLinking().config);
  return state && ROUTES[findFocusedRoute(state)?.name as ScreenName]?.tab;
}
