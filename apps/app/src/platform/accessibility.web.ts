const ANNOUNCEMENT_LIFE_MS = 5000;

/** Browsers without `ariaNotify` get a line in the page's live region. */
export function announce(message: string): void {
  const page: Document & { ariaNotify?: (message: string) => void } = document;
  if (page.ariaNotify) page.ariaNotify(message);
  else addToLiveRegion(message);
}

function addToLiveRegion(message: string): void {
  const line = document.createElement('div');
  line.textContent = message;
  document.getElementById('announcements')?.append(line);
  setTimeout(() => line.remove(), ANNOUNCEMENT_LIFE_MS);
}

function moveFocusTo(target: HTMLElement | null): void {
  if (!target) return;
  if (target.tabIndex < 0) target.tabIndex = -1;
  target.focus({ preventScroll: true });
}

const lastUsed = new WeakMap<Element, HTMLElement>();
document.addEventListener('focusin', ({ target }) => {
  // Fields are left out, since returning to one would open a phone's keyboard.
  if (!(target instanceof HTMLElement) || target.matches('input, textarea')) return;
  const screen = target.closest('main');
  if (screen) lastUsed.set(screen, target);
});

/** Starts at the heading, or on coming back, at the control that led away. */
export function focusScreen(heading: HTMLElement | null): void {
  const screen = heading?.closest('main');
  const control = screen && lastUsed.get(screen);
  moveFocusTo(control?.isConnected ? control : heading);
}

export function reveal(target: HTMLElement | null | undefined): void {
  const still = matchMedia('(prefers-reduced-motion: reduce)').matches;
  moveFocusTo(target?.querySelector('[tabindex="0"]') ?? null);
  target?.scrollIntoView({ block: 'center', behavior: still ? 'instant' : 'smooth' });
}

export function describedBy(id: string, _words: string, invalid: boolean): object {
  return { 'aria-describedby': id, 'aria-invalid': invalid };
}
