/** The page has already shown this file, so it appears at once. */
export const APP_MARK = '/icon.svg';
