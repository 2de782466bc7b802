// A photo that zooms by pinch or double tap, and pans while it is zoomed.

import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SPACING } from '../../constants/theme';
import { clampZoom, DOUBLE_TAP_SCALE, getFittedSize, zoomAtPoint } from '../../utils/zoom';
import FileProblem from './FileProblem';

const UNMEASURED_SIZE = { width: 1, height: 1 };

function buildZoomGesture(zoom, sizes) {
  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = zoom.get();
      zoom.set(zoomAtPoint(current, current.scale * scaleChange, { x: focalX, y: focalY }, sizes));
    });
  const pan = Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    // The left edge belongs to the swipe back on iOS.
    .hitSlop({ left: -SPACING.xl })
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, sizes));
    });
  const doubleTap = Gesture.Tap()
    .withTestId('doubleTap')
    .numberOfTaps(2)
    .maxDistance(SPACING.xl)
    .onStart((point) => {
      const current = zoom.get();
      const scale = current.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(zoomAtPoint(current, scale, point, sizes)));
    });
  return Gesture.Simultaneous(pinch, pan, doubleTap);
}

/** `label` is what a screen reader says. */
export default function ZoomableImage({ uri, label }) {
  const { colors } = useTheme();
  const [frame, setFrame] = useState(UNMEASURED_SIZE);
  const [image, setImage] = useState(UNMEASURED_SIZE);
  const [isCorrupt, setIsCorrupt] = useState(false);
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  if (isCorrupt) return <FileProblem problem="corrupt" />;
  // Dark text on a transparent image would not show against the backdrop.
  const backgroundStyle = [
    getFittedSize({ frame, image }),
    { backgroundColor: colors.imageBackground },
  ];
  return (
    <GestureDetector gesture={buildZoomGesture(zoom, { frame, image })}>
      <View
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        style={[styles.frame, { backgroundColor: colors.backdrop }]}
      >
        <Animated.View testID="zoomLayer" style={[styles.layer, zoomStyle]}>
          {image !== UNMEASURED_SIZE && <View style={backgroundStyle} />}
          <Image
            accessible
            role="img"
            aria-label={label}
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            // Downscaled to the frame, small print would stay blurred when zoomed.
            allowDownscaling={false}
            onLoad={({ source }) => setImage({ width: source.width, height: source.height })}
            onError={() => setIsCorrupt(true)}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
