import type { ComponentType } from 'react';
import type { ScreenName, ScreenProps } from './routes';

type Screens = { [Name in ScreenName]?: () => Promise<ComponentType<ScreenProps<Name>>> };

/** The code behind each route. The website fetches each screen when it is first needed. */
export const SCREENS: Screens = {
  // Browsing
  Welcome: async () => (await import('../features/welcome/welcome-screen')).WelcomeScreen,
  NotFound: async () => (await import('../features/welcome/not-found-screen')).NotFoundScreen,

  // Paying and tracking

  // Account, wallet and rewards

  // Behind the counter
};
