export interface Releases {
  install: () => void;
  onScreenChange: () => void;
}

/** Phones are updated by their app store. */
export function watchReleases(_mayReload: () => boolean): Releases {
  return { install: () => undefined, onScreenChange: () => undefined };
}
