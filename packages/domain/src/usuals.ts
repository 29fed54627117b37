import type { CartLine } from './cart';

export const MAX_USUALS = 8;
export const MAX_USUAL_NAME_LENGTH = 30;

/** Choices without prices, and enough words to show them with no menu at hand. */
export interface UsualLine extends CartLine {
  name: string;
  optionNames: string[];
  allergyAlertErased: boolean;
}
