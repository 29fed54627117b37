import { useEffect, useRef } from 'react';

/** The focus goes to the region, and not to its next control, which a key held down would press. */
export function useFocusRecovery(): void {
  const region = useRef<HTMLElement>(null);
  useEffect(() => {
    const note = ({ target }: FocusEvent): void => {
      if (!(target instanceof HTMLElement) || target.closest('[aria-modal]')) return;
      region.current = target.matches(':focus-visible') ? target.closest('section') : null;
    };
    document.addEventListener('focusin', note);
    return () => document.removeEventListener('focusin', note);
  }, []);
  useEffect(() => {
    if (!region.current || document.activeElement !== document.body) return;
    region.current.tabIndex = -1;
    region.current.focus({ preventScroll: true });
  });
}
