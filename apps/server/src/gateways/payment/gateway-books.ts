/**
 * Where a practice gateway keeps its own records, outside our transactions. Values are JSON, and
 * never hold a card number or security code.
 */
export interface GatewayBooks {
  get<T>(key: string): Promise<T | undefined>;
  /** Stores `value` unless the key is taken; returns whatever is then stored. */
  putIfAbsent<T>(key: string, value: T): Promise<T>;
  /** Atomic read-modify-write of an existing key. If `change` throws, so does this. */
  update<T>(key: string, change: (value: T) => T): Promise<T | undefined>;
  list<T>(prefix: string): Promise<T[]>;
}
