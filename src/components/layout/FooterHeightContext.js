// Tells scrolling content how much of it the screen's footer covers while the keyboard is open.

import { createContext } from 'react';

/** Holds the footer's height without the bottom inset, or 0 on a screen with no footer. */
export const FooterHeightContext = createContext(0);
