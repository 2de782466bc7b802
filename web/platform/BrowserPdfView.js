// Shows a PDF in the browser's own viewer, which handles pages, passwords and damaged files.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const FRAME_STYLE = { flex: 1, border: 0 };

/** `uri` is an object URL from the file store. */
export default function BrowserPdfView({ uri, style }) {
  const { t } = useTranslation();
  return (
    <View style={style}>
      <iframe title={t('entities.attachment')} src={uri} style={FRAME_STYLE} />
    </View>
  );
}
