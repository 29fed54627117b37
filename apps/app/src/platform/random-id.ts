import { getRandomValues } from 'expo-crypto';
import { nanoid } from 'nanoid';

// nanoid reads the global `crypto`, which phones lack.
globalThis.crypto ??= { getRandomValues } as Crypto;

/** 21 URL-safe random characters: fit for an idempotency key. */
export function randomId(): string {
  return nanoid();
}
