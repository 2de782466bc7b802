// Downloads and printing.

import { toSafeFileName } from '../../src/utils/fileName';

// No event reports that a download has read its object URL.
const OBJECT_URL_LIFETIME_MS = 60_000;
const PRINT_FRAME_ID = 'print-frame';

/** Downloads a file that `writeContents(writeChunk)` writes in chunks. */
export async function downloadStream({ name, mime, writeContents }) {
  const chunks = [];
  await writeContents((chunk) => chunks.push(chunk));
  const href = URL.createObjectURL(new Blob(chunks, { type: mime }));
  Object.assign(document.createElement('a'), { href, download: toSafeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

/** Like `downloadStream`, for the Uint8Array `bytes`. */
export function downloadFile({ bytes, ...file }) {
  return downloadStream({ ...file, writeContents: (writeChunk) => writeChunk(bytes) });
}

/** Removes the last printed document from the page. */
export function removePrintFrame() {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** Opens the print dialog, which can also save a PDF, for the complete document `html`. */
export async function printHtml({ html }) {
  // `print` returns before the dialog closes in some browsers, so a frame stays until the next call.
  removePrintFrame();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    sandbox: 'allow-modals allow-same-origin',
    srcdoc: html,
    style: 'position: fixed; width: 0; height: 0; visibility: hidden',
  });
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
