import { nanoid } from 'nanoid';

export function randomId(): string {
  return nanoid();
}
