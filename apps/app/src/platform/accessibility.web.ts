import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const ANNOUNCEMENT_LIFE_MS = 5000;
const ARROW_STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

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

/** react-native-web gives Space to buttons alone, and the arrow keys to nothing. */
export function keyboardProps(role: Role): object {
  return role === 'button' ? {} : { onKeyDown };
}

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const target = event.key === ' ' ? event.currentTarget : neighbour(event);
  if (!target) return;
  event.preventDefault();
  target.focus();
  target.click();
}

function neighbour({ key, currentTarget }: KeyboardEvent<HTMLElement>): HTMLElement | undefined {
  const step = ARROW_STEPS[key];
  const group = currentTarget.closest('[role=radiogroup], [role=tablist]');
  if (!step || !group) return undefined;
  const peers = [
    ...group.querySelectorAll<HTMLElement>(
      `[role=${currentTarget.role}]:not([aria-disabled=true])`,
    ),
  ];
  return peers.at((peers.indexOf(currentTarget) + step) % peers.length);
}
