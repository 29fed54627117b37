import { useEffect } from 'react';

const PLACES = 'section, main';
/** A dialog that closes gets the first chance to give the focus back. */
const AFTER_DIALOGS_MS = 50;

/** When the focused control goes, as a removed row's button does, its section takes the focus. */
export function useKeptFocus(): void {
  useEffect(() => {
    let path: HTMLElement[] = [];
    const remember = (event: FocusEvent): void => {
      path = event.composedPath().filter((each) => each instanceof HTMLElement);
    };
    const rescue = (): void => {
      if (path[0]?.isConnected !== false || document.activeElement !== document.body) return;
      const place =
        path.find((each) => each.isConnected && each.matches(PLACES)) ??
        document.querySelector('main');
      place?.focus({ preventScroll: true });
    };
    const observer = new MutationObserver(() => setTimeout(rescue, AFTER_DIALOGS_MS));
    document.addEventListener('focusin', remember);
    observer.observe(document.body, { childList: true, subtree: true });
    return () => {
      document.removeEventListener('focusin', remember);
      observer.disconnect();
    };
  }, []);
}
