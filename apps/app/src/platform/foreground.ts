import { AppState } from 'react-native';

/** Calls back when the app, or its browser tab, comes to the front. Returns how to stop. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
