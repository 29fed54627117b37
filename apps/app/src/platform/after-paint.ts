/** A phone paints on a thread of its own, so nothing need wait. */
export async function afterPaint(): Promise<void> {}
