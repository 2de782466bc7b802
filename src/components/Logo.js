// The app's mark.

import { Image, StyleSheet } from 'react-native';

/** Decorative: the name "Toran" always stands beside it. */
export default function Logo({ size }) {
  return (
    <Image
      source={require('../../assets/logo.png')}
      aria-hidden
      style={[styles.logo, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  logo: { flexShrink: 0 },
});
