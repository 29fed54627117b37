import { customAlphabet } from 'nanoid';

export interface Ids {
  /** Such as `ord_4f9Kq2LmZx81TbWc`. */
  next(prefix: string): string;
  /** About 190 random bits. */
  secret(): string;
}

const random = customAlphabet('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz');

export const randomIds: Ids = {
  next: (prefix) => `${prefix}_${random(16)}`,
  secret: () => random(32),
};
