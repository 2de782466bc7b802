// What the surrounding shell (phone tabs or desktop sidebar) provides to the screens inside it.

import { createContext, useContext } from 'react';

/**
 * `banner` is shown on every screen. `openSection(name)` shows a top-level list, such as "cash".
 * `isDesktop` makes Enter save a form instead of moving to the next field.
 * `frames` holds the shell's replacements for phone layouts: `Screen`, `Detail`, `Hero`,
 * `MainAction` and `SummaryColumns`. `gutter` is the margin on each side of a centred page.
 */
export const ShellContext = createContext({ banner: null, openSection: null, isDesktop: false });

/** Returns the value of ShellContext. */
export function useShell() {
  return useContext(ShellContext);
}
