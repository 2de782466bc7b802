// Prints HTML to a PDF, and shares PDFs and text.

import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Share } from 'react-native';
import { PDF_MIME } from '../domain/entities/attachment';

// A4 in points; the library's default is US Letter. Android takes only integers.
const PAGE_SIZE = { width: 595, height: 842 };
// Android's WebView otherwise scales the text by the system font size, which overflows the pages.
const TEXT_ZOOM_PERCENT = 100;

/** Returns `sharePdf({ name, html })` and `shareText(text)`. `html` sets its own margins. */
export function createPrintServices({ shareFile }) {
  return {
    async sharePdf({ name, html }) {
      const { uri } = await printToFileAsync({ html, ...PAGE_SIZE, textZoom: TEXT_ZOOM_PERCENT });
      // The printed file has a random name, so its bytes are shared under `name`.
      const printedFile = new File(uri);
      const bytes = await printedFile.bytes();
      printedFile.delete();
      await shareFile({ name, mime: PDF_MIME, bytes });
    },

    shareText: (text) => Share.share({ message: text }),
  };
}
