/** The browser skips layout and paint, yet the row can still be found, focused and read out. */
export function skipWhenOffscreen(likelyHeight: number): object {
  return { contentVisibility: 'auto', containIntrinsicHeight: `auto ${likelyHeight}px` };
}
