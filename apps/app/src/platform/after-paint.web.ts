/** A hidden tab paints nothing, and has no frames to wait for. */
export function afterPaint(): Promise<void> {
  return new Promise((resolve) =>
    document.hidden ? resolve() : requestAnimationFrame(() => setTimeout(resolve)),
  );
}
