// The live camera preview, with its shutter and torch.

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/AppContext';
import { useNotices } from '../../hooks/useNotices';

const SHUTTER_SIZE = 76;

/** Calls `onCapture(uri)` with each photo, or `onUnavailable()` when the camera does not start. */
export default function Viewfinder({ onCapture, onUnavailable }) {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const { CameraView } = useServices();
  const { showFailure } = useNotices();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function handleCapture() {
    setIsReady(false);
    try {
      onCapture((await cameraRef.current.takePictureAsync()).uri);
    } catch {
      // The ref is null when closing the camera is what interrupted the capture.
      if (cameraRef.current) showFailure(t('camera.failed'));
      setIsReady(true);
    }
  }

  return (
    <>
      <View style={styles.preview}>
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setIsReady(true)}
          onMountError={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.guide, { borderColor: colors.accent }]} />
      </View>
      <AppText variant="caption" color="onGradient" align="center" style={styles.hint}>
        {t('camera.hint')}
      </AppText>
      <View style={styles.controls}>
        <View style={styles.spacer} />
        <Touchable
          aria-label={t('camera.capture')}
          disabled={!isReady}
          onPress={handleCapture}
          style={[styles.shutter, { borderColor: colors.onGradient }]}
        >
          <View style={[styles.shutterCentre, { backgroundColor: colors.onGradient }]}>
            {!isReady && <ActivityIndicator color={colors.backdrop} aria-hidden />}
          </View>
        </Touchable>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
          color={isTorchOn ? 'onAccent' : 'onGradient'}
          background={isTorchOn ? 'accent' : 'gradientTrack'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, overflow: 'hidden' },
  guide: {
    flex: 1,
    margin: SPACING.screen,
    borderWidth: 2,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
  hint: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.lg,
  },
  spacer: { width: MIN_TOUCH_SIZE },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADII.pill,
  },
  shutterCentre: { flex: 1, justifyContent: 'center', borderRadius: RADII.pill },
});
