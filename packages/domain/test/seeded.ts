/** For `fc.assert`, so that every run tries the same cases. */
export const SEEDED = { seed: 20_270_106, numRuns: 300 };
