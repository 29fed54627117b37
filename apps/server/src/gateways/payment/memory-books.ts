import type { GatewayBooks } from './gateway-books';

/** Holds JSON text, as a database would, so that callers never share an object with it. */
export function createMemoryBooks(): GatewayBooks {
  const entries = new Map<string, string>();

  function read<T>(key: string): T | undefined {
    const json = entries.get(key);
    return json === undefined ? undefined : JSON.parse(json);
  }

  function write<T>(key: string, value: T): T {
    const json = JSON.stringify(value);
    entries.set(key, json);
    return JSON.parse(json);
  }

  return {
    get: async <T>(key: string) => read<T>(key),
    putIfAbsent: async <T>(key: string, value: T) => read<T>(key) ?? write(key, value),
    async update<T>(key: string, change: (value: T) => T): Promise<T | undefined> {
      const value = read<T>(key);
      return value === undefined ? undefined : write(key, change(value));
    },
    list: async (prefix) =>
      [...entries].filter(([key]) => key.startsWith(prefix)).map(([, json]) => JSON.parse(json)),
  };
}
