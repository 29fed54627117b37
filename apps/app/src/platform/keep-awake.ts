import { useKeepAwake } from 'expo-keep-awake';

export function useScreenAwake(): void {
  // Android rejects the release if its activity has already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
