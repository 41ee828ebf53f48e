import { createContext } from 'react';

/** Gives a function that says whether the row around a control is being swiped. */
export const SwipeContext = createContext(() => false);
