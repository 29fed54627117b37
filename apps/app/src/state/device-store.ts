import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { onStoredElsewhere } from '../platform/storage';

/** What belongs to the `person` goes when they sign out. What belongs to the `device` stays. */
export type Owner = 'person' | 'device';

type DeviceStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

const stores = new Map<string, { loaded: unknown; reset: () => unknown }>();

/**
 * State that survives a restart and stays in step across browser tabs. It has loaded by the time
 * any screen or watcher renders. Awaiting `setState` waits for the write.
 */
export function createDeviceStore<State extends object>(
  owner: Owner,
  name: string,
  initial: State,
  storage: StateStorage = AsyncStorage,
): DeviceStore<State> {
  const key = prefixOf(owner) + name;
  const store = create<State>()(
    persist(() => initial, {
      name: key,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      // Starting from `initial` lets a key that another tab removed empty this tab too.
      merge: (saved) => ({ ...initial, ...(saved as Partial<State>) }),
    }),
  );
  stores.set(key, {
    loaded: store.persist.rehydrate(),
    reset: () => store.setState(initial, true),
  });
  onStoredElsewhere(key, store.persist.rehydrate);
  return store;
}

export async function storesLoaded(): Promise<void> {
  await Promise.all([...stores.values()].map(({ loaded }) => loaded));
}

/** Goes by stored keys too, since a store whose screen has not been opened is not in memory. */
export async function wipeStores(owner: Owner): Promise<void> {
  const owned = (key: string): boolean => key.startsWith(prefixOf(owner));
  await Promise.all([...stores].filter(([key]) => owned(key)).map(([, { reset }]) => reset()));
  const keys = (await AsyncStorage.getAllKeys()).filter(owned);
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

function prefixOf(owner: Owner): string {
  return `cafe.${owner}.`;
}
