// Design tokens, and the light and dark Paper themes built from them.

import { configureFonts, DefaultTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24 };
export const RADII = { field: 12, button: 14, card: 16, sheet: 28, pill: 999 };
export const MIN_TOUCH_SIZE = 48;

// For a text input whose frame shows the focus.
export const NO_OUTLINE = { outlineStyle: 'solid', outlineWidth: 0 };

export const TYPOGRAPHY = {
  display: { fontSize: 48, lineHeight: 58, fontWeight: '700', letterSpacing: -1 },
  headline: { fontSize: 38, lineHeight: 46, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  subheading: { fontSize: 18, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 19, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 19, fontWeight: '600' },
  label: { fontSize: 11, lineHeight: 16, fontWeight: '600' },
};

export const BRAND_COLORS = {
  marigold: '#FF9A1F',
  turmeric: '#FFC83D',
  leaf: '#4CB872',
};

const SHARED_COLORS = {
  accent: '#FFC83D',
  onAccent: '#1F2637',
  onGradient: '#FFFFFF',
  onGradientAccent: '#FFDE85',
  gradientControl: 'rgba(23, 26, 58, 0.22)',
  gradientTrack: 'rgba(255, 255, 255, 0.28)',
  backdrop: '#0B0C16',
  imageBackground: '#FFFFFF',
  transparent: 'transparent',
};

// Both themes extend DefaultTheme: Paper's Babel plugin bundles every component for MD3DarkTheme.
function createTheme({ dark, colors, shadows }) {
  return {
    ...DefaultTheme,
    dark,
    // With any named family, even 'System', Android draws every weight below 700 as regular.
    fonts: configureFonts({ config: { fontFamily: undefined } }),
    colors: {
      ...DefaultTheme.colors,
      ...SHARED_COLORS,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outlineVariant: colors.border,
    },
    shadows,
  };
}

export const LIGHT_THEME = createTheme({
  dark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: '0 2px 8px rgba(31, 38, 55, 0.05)',
    raised: '0 8px 20px rgba(58, 52, 150, 0.28)',
  },
});

export const DARK_THEME = createTheme({
  dark: true,
  colors: DARK_COLORS,
  shadows: { card: '0 2px 8px rgba(0, 0, 0, 0.2)', raised: '0 8px 20px rgba(0, 0, 0, 0.5)' },
});
