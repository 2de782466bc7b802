// A stand-in for expo-camera's CameraView, pointed at a sample receipt.

import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { buildSamplePhoto } from '../sampleFiles';
import { encodeDataUri } from './dataUri';

const PHOTO = { uri: encodeDataUri(buildSamplePhoto().bytes) };

/** Takes the props of the app's CameraView service. */
export default function FakeCameraView({ ref, onCameraReady, style }) {
  const reportReady = useEffectEvent(onCameraReady);
  useEffect(() => {
    reportReady();
  }, []);
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => PHOTO }));
  return <Image source={PHOTO} style={style} />;
}
