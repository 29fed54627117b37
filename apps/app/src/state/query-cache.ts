import { NoAnswer } from '@cafe/contract/client';
import { DAY, SECOND } from '@cafe/domain/duration';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  hashKey,
  onlineManager,
  type Query,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {
  type PersistedQueryClientSaveOptions,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { useSession } from './session';

/** Queries whose keys start with these are the same for everyone. */
const PUBLIC = ['site', 'cafes', 'menu'];
/** Only these are written to the device. */
const PERSISTED = [...PUBLIC, 'order'];
const KEPT_FOR = 7 * DAY;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // By default an offline query waits in silence. Failing lets the screen say why.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) =>
        failures < 1 && error instanceof NoAnswer && onlineManager.isOnline(),
    },
    // By default an offline mutation is sent later, and a finished one keeps its input, which may
    // be a card number.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

for (const name of PUBLIC) {
  queryClient.setQueryDefaults([name], { gcTime: Infinity, staleTime: 5 * SECOND });
}
queryClient.setQueryDefaults(['order'], { gcTime: DAY });

const refreshing = new Map<string, Promise<void>>();

/** Fetches a query again. Every screen that shows it asks at once, and they share one request. */
export function refreshQuery(queryKey: QueryKey): Promise<void> {
  const id = hashKey(queryKey);
  const pending =
    refreshing.get(id) ??
    Promise.resolve().then(() => {
      refreshing.delete(id);
      return queryClient.invalidateQueries({ queryKey });
    });
  refreshing.set(id, pending);
  return pending;
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'cafe.queries',
  throttleTime: SECOND / 4,
});

export async function restoreQueries(): Promise<void> {
  await persistQueryClientRestore({ ...persistence(), maxAge: KEPT_FOR });
}

/** Saves the cache as it changes, and starts it afresh for each account. Returns how to stop. */
export function keepQueries(): () => void {
  const stopSaving = queryClient.getQueryCache().subscribe((event) => {
    const changed =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (changed && isAmong(PERSISTED, event.query)) void persistQueryClientSave(persistence());
  });
  const stopWatching = useSession.subscribe((now, before) => {
    if (now.session?.user.id !== before.session?.user.id) void forgetPrivateQueries();
  });
  return () => {
    stopSaving();
    stopWatching();
  };
}

export async function forgetPrivateQueries(): Promise<void> {
  const predicate = (query: Query): boolean => !isAmong(PUBLIC, query);
  queryClient.removeQueries({ predicate, type: 'inactive' });
  void queryClient.resetQueries({ predicate });
  await persistQueryClientSave(persistence());
}

function persistence(): PersistedQueryClientSaveOptions {
  return {
    queryClient,
    persister,
    // A cache saved for another account is thrown away unread.
    buster: useSession.getState().session?.user.id ?? 'guest',
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) => query.state.data !== undefined && isAmong(PERSISTED, query),
    },
  };
}

function isAmong(names: readonly unknown[], { queryKey }: Pick<Query, 'queryKey'>): boolean {
  return names.includes(queryKey[0]);
}
