// The layout that the window's width allows.

import { useWindowDimensions } from 'react-native';

export const SIDEBAR_WIDTH = 228;
const MIN_WIDTH_WITH_SIDEBAR = 1000;
const MIN_WIDTH_WITH_COLUMNS = 760;

/** Returns `hasSidebar`, `hasColumns` and `pageWidth`, the width beside the sidebar. */
export function useBreakpoints() {
  const { width } = useWindowDimensions();
  const hasSidebar = width >= MIN_WIDTH_WITH_SIDEBAR;
  const pageWidth = hasSidebar ? width - SIDEBAR_WIDTH : width;
  return { hasSidebar, hasColumns: pageWidth >= MIN_WIDTH_WITH_COLUMNS, pageWidth };
}
