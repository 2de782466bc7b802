// The system's document and photo pickers.

import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_PHOTOS_PER_PICK = 10;

function readRange(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Resolves to `{ name, mime, uri, sizeBytes, readBytes, readRange }`, or null when cancelled. */
export async function pickDocument({ mimeTypes }) {
  const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
  if (canceled) return null;
  const [{ name, mimeType, uri }] = assets;
  const file = new File(uri);
  return {
    name,
    mime: mimeType,
    uri,
    // The picker's own `size` is missing for some providers.
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    readRange: async (offset, length) => readRange(file, offset, length),
  };
}

/** Resolves to `{ uri, mime }` for each chosen photo. The system picker needs no permission. */
export async function pickPhotos() {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: MAX_PHOTOS_PER_PICK,
  });
  return canceled ? [] : assets.map(({ uri, mimeType }) => ({ uri, mime: mimeType }));
}
