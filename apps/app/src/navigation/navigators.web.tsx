// The phone's navigators bring headers and animations that the website never shows, at a sixth of
// its weight. These use the same routers and only swap the screens.
import {
  createNavigatorFactory,
  type NavigationState,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { tabAt } from './linking';
import { ROUTES, type ScreenName } from './routes';

/** When the browser's Back has led to another tab, a tab's stack leaves it to the tabs' router. */
const BrowserStackRouter: typeof StackRouter = (options) => {
  const router = StackRouter(options);
  const getStateForAction: typeof router.getStateForAction = (state, action, config) => {
    const tab = ROUTES[state.routeNames[0] as ScreenName]?.tab;
    const left = action.type === 'GO_BACK' && tab && (tabAt(location.pathname) ?? tab) !== tab;
    return left ? null : router.getStateForAction(state, action, config);
  };
  return { ...router, getStateForAction };
};

function StackNavigator(props: { children: ReactNode }): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(BrowserStackRouter, props);
  return render(<Screens state={state} descriptors={descriptors} />);
}

interface TabNavigatorProps {
  children: ReactNode;
  tabBar: (props: { state: NavigationState }) => ReactNode;
}

function TabNavigator({ tabBar, ...props }: TabNavigatorProps): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(TabRouter, props);
  const current = state.routes[state.index]?.key;
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);
  const opened = Object.entries(descriptors).filter(([key]) => visited.includes(key));
  return render(
    <>
      <Screens state={state} descriptors={Object.fromEntries(opened)} />
      {tabBar({ state })}
    </>,
  );
}

interface ScreensProps {
  state: NavigationState;
  descriptors: Record<string, { render: () => ReactElement }>;
}

/** The classes are in `index.html`. */
function Screens({ state, descriptors }: ScreensProps): ReactElement {
  return (
    <div className="screens">
      {state.routes.map(({ key }, at) => (
        <div key={key} className="screen" aria-hidden={at !== state.index}>
          {descriptors[key]?.render()}
        </div>
      ))}
    </div>
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();
export const Tabs = createNavigatorFactory(TabNavigator)();
