import { lazyComponent } from '../navigation/lazy-component';
import { Loading } from './states';

/** Fetched when it is shown, since the QR encoder would otherwise load with the first screen. */
export const ShareLink = lazyComponent(
  async () => (await import('./share-link-panel')).ShareLinkPanel,
  <Loading />,
).Component;
