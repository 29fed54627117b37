export const MAX_TOP_UP_AMOUNTS = 6;
