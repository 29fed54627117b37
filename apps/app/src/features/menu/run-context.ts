import { createContext } from 'react';

/** The id of the ward run that the menu adds to, in place of the cart. */
export const AddingToRun = createContext<string | null>(null);
