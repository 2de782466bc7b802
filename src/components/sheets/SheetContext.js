// Gives components access to the app's one bottom sheet.

import { createContext, useContext } from 'react';

export const SheetContext = createContext(null);

/**
 * Returns functions that open a sheet and resolve after it has closed, to null when dismissed:
 * `askConfirmation` (true or false), `chooseOption` (the option), `askText`, `chooseDate`
 * (YYYY-MM-DD), `chooseTime` (HH:mm), and `openSheet(Component, props)`, whose component calls
 * `onClose(result)`. `dismissSheet()` closes the open one.
 */
export function useSheets() {
  return useContext(SheetContext);
}
