import { create } from 'zustand';
import { useCartStore } from './cart-store';

const useNotice = create<{ words: string; lineIds: string[] }>(() => ({ words: '', lineIds: [] }));

/** Says what a reorder left out of the cart that it has just built. */
export function noteLeftOut(words: string): void {
  useNotice.setState({ words, lineIds: useCartStore.getState().lines.map(({ id }) => id) });
}

/** It lasts as long as any line of that cart does. */
export function useReorderNotice(): string | null {
  const { words, lineIds } = useNotice();
  const sameCart = useCartStore(({ lines }) => lines.some(({ id }) => lineIds.includes(id)));
  return sameCart && words !== '' ? words : null;
}
