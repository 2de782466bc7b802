// Extends a scroll view across the margins of a centred page, so that they scroll it too.

import { useShell } from './ShellContext';

/** Returns the scroll view's `style` and `contentContainerStyle`; both are empty on a phone. */
export function useGutterProps() {
  const { gutter } = useShell();
  if (!gutter) return {};
  return {
    style: { marginHorizontal: -gutter },
    contentContainerStyle: { paddingHorizontal: gutter },
  };
}
