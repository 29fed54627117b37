import { useSearchParams } from 'react-router';

type Filters = Partial<Record<string, string>>;

/** Filters kept in the address, so that Back and a bookmark restore them. An empty one is dropped. */
export function useFilters(): [Filters, (change: Filters) => void] {
  const [params, setParams] = useSearchParams();
  const change = (changed: Filters): void => {
    const all = { ...Object.fromEntries(new URLSearchParams(location.search)), ...changed };
    const kept = Object.entries(all).flatMap(([name, value]) => (value ? [[name, value]] : []));
    setParams(new URLSearchParams(kept), {
      replace: true,
      preventScrollReset: true,
      flushSync: true,
    });
  };
  return [Object.fromEntries(params), change];
}
