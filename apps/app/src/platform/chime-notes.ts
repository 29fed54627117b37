/** Pitches in hertz. Work rises and trouble falls, so that they differ over a grinder. */
export const CHIMES = { order: [880, 1319], trouble: [988, 740, 988, 740] };
export type Chime = keyof typeof CHIMES;

export const NOTE = { gapSeconds: 0.18, ringSeconds: 0.7, loudest: 0.5, quietest: 0.001 };
