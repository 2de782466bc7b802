// The title of the browser tab.

import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import i18n from '../../src/i18n';
import { joinDetails } from '../../src/utils/text';

/** Joins the non-empty `parts` and the app's name. */
export function formatDocumentTitle(...parts) {
  return joinDetails(...new Set([...parts, i18n.t('appName')]));
}

/** Sets the current route's `title` option, which names the tab and a dialog. */
export function useRouteTitle(title) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);
}
