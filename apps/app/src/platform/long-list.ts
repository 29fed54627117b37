/** A style for the rows of a long list. Phones need none. */
export function skipWhenOffscreen(_likelyHeight: number): object {
  return {};
}
