/** Returns the screen that was asked for by a tap on it, if any. */
export function hideSplash(): string | undefined {
  const splash = document.getElementById('splash');
  splash?.remove();
  return splash?.querySelector<HTMLButtonElement>('[aria-busy=true]')?.value;
}

export function restartApp(): void {
  location.reload();
}

export function linkPrefixes(): string[] {
  return [];
}
