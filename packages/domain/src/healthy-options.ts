export const HEALTH_RATINGS = ['green', 'amber', 'red'] as const;
export type HealthRating = (typeof HEALTH_RATINGS)[number];

/** The Healthy Options WA policy's bounds, as percentages of what a cafe offers. */
export const LEAST_GREEN_PERCENT = 50;
export const MOST_RED_PERCENT = 20;

export interface HealthShares {
  greenPercent: number;
  redPercent: number;
  unrated: number;
  /** `unknown` while the unrated items could still decide it either way. */
  green: Standing;
  red: Standing;
}

export type Standing = 'met' | 'missed' | 'unknown';

/** Shares of every item on offer. They round against the cafe, so 49.6% green never reads as 50%. */
export function healthShares(ratings: readonly (HealthRating | null)[]): HealthShares {
  const count = (wanted: HealthRating | null): number =>
    ratings.filter((rating) => rating === wanted).length;
  const percent = (items: number): number => (100 * items) / Math.max(ratings.length, 1);
  const [green, red, unrated] = [count('green'), count('red'), count(null)];
  return {
    greenPercent: Math.floor(percent(green)),
    redPercent: Math.ceil(percent(red)),
    unrated,
    green: standing(
      percent(green) >= LEAST_GREEN_PERCENT,
      percent(green + unrated) >= LEAST_GREEN_PERCENT,
    ),
    red: standing(percent(red + unrated) <= MOST_RED_PERCENT, percent(red) <= MOST_RED_PERCENT),
  };
}

function standing(metAtWorst: boolean, metAtBest: boolean): Standing {
  if (metAtWorst) return 'met';
  return metAtBest ? 'unknown' : 'missed';
}
