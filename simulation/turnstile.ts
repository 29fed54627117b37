import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Dice } from './dice';

/**
 * Every transaction, lone statement and gateway call waits here, and one is let through at a time.
 * Which one is up to the dice, so any interleaving can happen and each can be replayed.
 */
export interface Turnstile {
  /** Resolves when it is this caller's turn, with the function that ends the turn. */
  enter(): Promise<() => void>;
  /** Runs one waiting step to its end. False when none was waiting. */
  step(): Promise<boolean>;
  /** Those waiting are never let through, and nor is anyone who comes later. */
  jam(): void;
}

export function createTurnstile(dice: Dice): Turnstile {
  const waiting: ((leave: () => void) => void)[] = [];
  let jammed = false;
  return {
    enter: () => new Promise((admit) => void waiting.push(admit)),
    async step(): Promise<boolean> {
      // Lets everything that can run reach its next wait, so that the choice is among the same steps each time.
      // A batched read takes a turn to start, hence two.
      await nextTurn();
      await nextTurn();
      if (jammed || waiting.length === 0) return false;
      const [admit] = waiting.splice(dice.between(0, waiting.length - 1), 1);
      await new Promise<void>((leave) => admit?.(leave));
      return true;
    },
    jam(): void {
      jammed = true;
    },
  };
}

export async function inTurn<Result>(
  turnstile: Turnstile,
  work: () => Promise<Result>,
): Promise<Result> {
  const leave = await turnstile.enter();
  return work().finally(leave);
}
