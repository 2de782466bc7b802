// A stacked screen: a top bar, content that does its own scrolling, and an optional footer.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { SPACING } from '../../constants/theme';
import Footer from './Footer';
import { FooterHeightContext } from './FooterHeightContext';
import Screen from './Screen';
import { useShell } from './ShellContext';
import TopBar from './TopBar';
import { useBottomInset } from './useBottomInset';

/**
 * Takes the props of TopBar. With `isGradient`, start the content with a Hero.
 * `isWide` lets a desktop shell use the whole window.
 */
export default function StackScreen({ footer, children, ...topBarProps }) {
  const { banner, frames } = useShell();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  if (frames)
    return (
      <frames.Screen footer={footer} {...topBarProps}>
        {children}
      </frames.Screen>
    );

  return (
    <Screen hasGradientTop={topBarProps.isGradient}>
      <TopBar {...topBarProps} />
      {!topBarProps.isGradient && (
        <View style={styles.banner}>
          {banner}
          <View />
        </View>
      )}
      <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Footer
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The gap before the empty View is a bottom margin that collapses when the banner renders nothing.
  banner: { gap: SPACING.md, paddingHorizontal: SPACING.screen },
});
