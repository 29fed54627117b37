/** Phones are updated by their app store. */
export function watchReleases(_mayReload: () => boolean): { onScreenChange: () => void } {
  return { onScreenChange: () => undefined };
}
