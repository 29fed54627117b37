import { type ComponentType, lazy } from 'react';
import { storesLoaded } from '../state/device-store';

/** Also waits for any device store that the component's code brought with it. */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return lazy(async () => {
    const component = await load();
    await storesLoaded();
    return { default: component };
  });
}
