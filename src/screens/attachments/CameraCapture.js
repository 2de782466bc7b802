// The full-screen camera: take a photo of a receipt, check it, then use or retake it.

import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import TileRow from '../../components/TileRow';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useBackHandler } from '../../hooks/useBackHandler';
import Viewfinder from './Viewfinder';

/** Open it with `openSheet`. Closes with `{ uri }`, `{ isUnavailable: true }` or null. */
export default function CameraCapture({ onClose }) {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const [photoUri, setPhotoUri] = useState(null);

  useBackHandler({ onBack: () => onClose(null) });

  return (
    <SafeAreaView
      onAccessibilityEscape={() => onClose(null)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    >
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton
          icon="close"
          color="onGradient"
          label={t('common:actions.close')}
          onPress={() => onClose(null)}
        />
        <AppText
          role="heading"
          variant="subheading"
          color="onGradient"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.fill}
        >
          {t(photoUri ? 'camera.reviewTitle' : 'camera.title')}
        </AppText>
      </View>
      {photoUri ? (
        <>
          <Image
            source={{ uri: photoUri }}
            contentFit="contain"
            cachePolicy="none"
            accessibilityLabel={t('camera.photo')}
            style={styles.fill}
          />
          <View style={styles.choices}>
            <TileRow minCellWidth={140}>
              <Button
                variant="inverse"
                icon="camera-retake-outline"
                label={t('camera.retake')}
                onPress={() => setPhotoUri(null)}
              />
              <Button
                variant="accent"
                icon="check"
                label={t('camera.usePhoto')}
                onPress={() => onClose({ uri: photoUri })}
              />
            </TileRow>
          </View>
        </>
      ) : (
        <Viewfinder
          onCapture={setPhotoUri}
          onUnavailable={() => onClose({ isUnavailable: true })}
        />
      )}
    </SafeAreaView>
  );
}

// SheetProvider then renders it without the frame of a sheet.
CameraCapture.isSystemDialog = true;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.sm + MIN_TOUCH_SIZE,
  },
  fill: { flex: 1 },
  choices: { padding: SPACING.screen },
});
