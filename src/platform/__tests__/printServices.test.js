import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Share } from 'react-native';
import { createPrintServices } from '../printServices';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const PRINTED_URI = 'file:///cache/Print/1f2e.pdf';
const PDF_BYTES = Uint8Array.of(0x25, 0x50, 0x44, 0x46);
const DOCUMENT = { name: 'Gold.pdf', html: '<p>₹73,250</p>' };

const deleteFile = jest.fn();
const shareFile = jest.fn();
const { sharePdf, shareText } = createPrintServices({ shareFile });

beforeEach(() => {
  jest.clearAllMocks();
  printToFileAsync.mockResolvedValue({ uri: PRINTED_URI });
  File.mockImplementation((uri) => ({
    bytes: async () => PDF_BYTES,
    delete: () => deleteFile(uri),
  }));
});

test('a document is printed on A4, whatever the system font size', async () => {
  await sharePdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: DOCUMENT.html,
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('the printed bytes are shared under the given name', async () => {
  await sharePdf(DOCUMENT);

  expect(shareFile).toHaveBeenCalledWith({
    name: 'Gold.pdf',
    mime: 'application/pdf',
    bytes: PDF_BYTES,
  });
});

test('the printed file is deleted even when sharing fails', async () => {
  shareFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(sharePdf(DOCUMENT)).rejects.toThrow('ENOSPC');
  expect(deleteFile).toHaveBeenCalledWith(PRINTED_URI);
});

test('text is shared as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await shareText('Paid: ₹50,000');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Paid: ₹50,000' });
});
