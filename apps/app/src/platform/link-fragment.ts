/** What follows the `#` in the link that opened this screen. Mailed links open the website. */
export function linkFragment(): string {
  return '';
}

export function onLinkFragmentChange(_listener: () => void): () => void {
  return () => undefined;
}
