// The frame that replaces StackScreen inside a dialog.

import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../src/components/AppText';
import { SaveContext } from '../../src/components/forms/SaveContext';
import Footer from '../../src/components/layout/Footer';
import TopBar from '../../src/components/layout/TopBar';
import { useRouteTitle } from '../navigation/documentTitle';
import { useBreakpoints } from './useBreakpoints';
import { useKeyDown } from './useKeyboard';

// Enter has no action of its own on these. A text field saves through `useReturnKeyProps`.
const SAVE_TARGET_SELECTOR = 'body, [role=dialog], [role=switch], [role=radio][aria-checked=true]';

/** Takes the props of StackScreen. In a form, Ctrl+Enter saves from any control. */
export default function DialogScreen({ footer, children, ...topBarProps }) {
  const { t } = useTranslation('web');
  const handleSave = useContext(SaveContext);
  const isFocused = useIsFocused();
  const { hasSidebar } = useBreakpoints();
  useRouteTitle(topBarProps.title);

  useKeyDown('Enter', (event) => {
    const isSaveKey = event.ctrlKey || event.metaKey || event.target.matches(SAVE_TARGET_SELECTOR);
    if (!handleSave || !isFocused || !isSaveKey) return;
    event.preventDefault();
    event.stopPropagation();
    handleSave();
  });

  return (
    <>
      <TopBar {...topBarProps} isModal />
      {children}
      {footer && (
        <Footer>
          {footer}
          {handleSave && hasSidebar && (
            <AppText variant="label" color="textSecondary" align="center">
              {t('formKeys')}
            </AppText>
          )}
        </Footer>
      )}
    </>
  );
}
