// A list's add button. It replaces FloatingButton, and is drawn in the page header.

import { createContext, useContext } from 'react';
import { createPortal } from 'react-dom';
import HeaderButton from './HeaderButton';
import { useBreakpoints } from './useBreakpoints';

/** Holds the header element that the button is rendered into. */
export const ActionSlotContext = createContext(null);

/** Shows `description` ("Add vendor"), or the shorter `label` ("Vendor") in a narrow window. */
export default function MainAction({ label, description, onPress }) {
  const slotElement = useContext(ActionSlotContext);
  const { hasColumns } = useBreakpoints();
  const button = (
    <HeaderButton
      icon="plus"
      label={hasColumns ? description : label}
      aria-label={description}
      onPress={onPress}
    />
  );
  return slotElement && createPortal(button, slotElement);
}
