import { setStringAsync } from 'expo-clipboard';

/** Resolves with whether it was copied. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}
