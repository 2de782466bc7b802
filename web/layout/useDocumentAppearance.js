// Applies the theme and language to the document.

import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

const CSS_COLOR_NAMES = ['primary', 'surface', 'text'];

/** Sets `lang`, the colour scheme of the browser's own controls, and the variables of global.css. */
export function useDocumentAppearance() {
  const { colors, dark } = useTheme();
  const { language } = useTranslation().i18n;
  useLayoutEffect(() => {
    const root = document.documentElement;
    root.lang = language;
    root.style.colorScheme = dark ? 'dark' : 'light';
    root.style.backgroundColor = colors.background;
    for (const name of CSS_COLOR_NAMES) root.style.setProperty(`--${name}`, colors[name]);
  }, [colors, dark, language]);
}
