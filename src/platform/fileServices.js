// The phone's files, pickers, camera, PDF view and share sheet.

import { Camera, CameraView } from 'expo-camera';
import { deleteStaleCacheFiles } from './cacheDirectory';
import { pickDocument, pickPhotos } from './filePickers';
import { shareFile, shareStream } from './fileSharing';
import { fileStore } from './fileStore';
import { compressImage } from './imageCompression';
import NativePdfView from './NativePdfView';

// On Android a request pauses the activity even when already granted, which engages the app lock.
async function requestCameraPermission() {
  const { granted } = await Camera.getCameraPermissionsAsync();
  return granted || (await Camera.requestCameraPermissionsAsync()).granted;
}

/** Returns the services of attachments, exports and backups. */
export function createFileServices() {
  return {
    fileStore,
    pickDocument,
    pickPhotos,
    compressImage,
    shareFile,
    shareStream,
    deleteStaleCacheFiles,
    requestCameraPermission,
    CameraView,
    PdfView: NativePdfView,
  };
}
