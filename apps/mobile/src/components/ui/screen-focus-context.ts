import { createContext } from 'react';

/** Reads the enclosing `Screen`'s focus on demand, so that navigating re-renders no control. */
export const ScreenFocusContext = createContext({ isFocused: (): boolean => true });
