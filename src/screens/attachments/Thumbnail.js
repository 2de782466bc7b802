// A small preview of an attachment. It never downloads a file.

import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from '../../components/Icon';
import { RADII } from '../../constants/theme';
import { useServices } from '../../contexts/AppContext';
import { getAttachmentPath, PDF_MIME } from '../../domain/entities/attachment';

const THUMBNAIL_SIZE = 52;

function StoredImage({ path }) {
  const { colors } = useTheme();
  const { fileStore } = useServices();
  const isFocused = useIsFocused();
  const [uri, setUri] = useState(null);

  // The viewer may have downloaded the file by the time this screen is focused again.
  useEffect(() => {
    async function loadUri() {
      if (await fileStore.hasFile(path)) setUri(await fileStore.getUri(path));
    }
    // The icon under the image stays visible after a failure; the viewer explains it.
    if (isFocused && !uri) loadUri().catch(() => {});
  }, [fileStore, path, isFocused, uri]);

  const style = [StyleSheet.absoluteFill, { backgroundColor: colors.imageBackground }];
  return uri && <Image source={{ uri }} alt="" cachePolicy="memory" style={style} />;
}

/** Shows an icon for a PDF, and for a photo that is not on this device. */
export default function Thumbnail({ file }) {
  const { colors } = useTheme();
  const isPdf = file.mime === PDF_MIME;
  const tone = isPdf ? 'error' : 'primary';
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={isPdf ? 'file-pdf-box' : 'image-outline'} size={28} color={tone} />
      {!isPdf && <StoredImage key={file.id} path={getAttachmentPath(file)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
});
