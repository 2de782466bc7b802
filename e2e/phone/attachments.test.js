// Attaching photos and PDFs from forms and details, through the rendered app.

import { screen, waitFor } from '@testing-library/react-native';
import { buildSamplePdf, buildSamplePhoto } from '../../dev/sampleFiles';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import i18n from '../../src/i18n';
import {
  launchApp,
  pressButton,
  pressRadio,
  pressTab,
  restartApp,
  runAndSettle,
  typeText,
} from '../support/phoneDriver';

const PHOTO_NAME = /^Photo .*\.jpg$/;

async function openExpenseForm() {
  const services = await launchApp({ builder: createWeddingBuilder() });
  services.queuePhoto(buildSamplePhoto());
  await pressButton('Expense');
  return services;
}

async function openVendor(nextDocument = buildSamplePdf()) {
  const builder = createWeddingBuilder();
  const { name } = builder.createRecord('vendor');
  const services = await launchApp({ builder });
  services.queueDocument(nextDocument);
  await pressTab('Vendors');
  await pressButton(name);
  return services;
}

test('a photo taken in the expense form is on the expense after a restart', async () => {
  const services = await openExpenseForm();
  await typeText('Amount', '18500');
  await pressRadio('Decor');
  await typeText('Description', 'Marigold strings');
  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Use photo');
  await screen.findByText(PHOTO_NAME);
  await pressButton('Save expense');

  await restartApp(services);
  await pressTab('Money');
  await pressButton(/Marigold strings/);
  await pressButton(PHOTO_NAME);

  expect(await screen.findByRole('img', { name: PHOTO_NAME })).toBeOnTheScreen();
});

test('discarding a form deletes its files', async () => {
  const { fileStore } = await openExpenseForm();
  await pressButton('Photos');
  await screen.findByText(PHOTO_NAME);

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(() => expect(fileStore.bytesByPath.size).toBe(0));
});

test('removing a file from a form deletes it', async () => {
  const { fileStore } = await openExpenseForm();
  await pressButton('Photos');

  await pressButton(/^Remove Photo/);

  expect(fileStore.bytesByPath.size).toBe(0);
});

test('a photo that is ready only after its form closed is reported and deleted', async () => {
  const services = await openExpenseForm();
  let finishCompression;
  services.compressImage = () => new Promise((resolve) => (finishCompression = resolve));
  await pressButton('Photos');
  await pressButton('Close');

  await runAndSettle(() => finishCompression(new Uint8Array(1)));

  expect(await screen.findByText(/^The form closed before/)).toBeOnTheScreen();
  expect(services.fileStore.bytesByPath.size).toBe(0);
});

describe('a save while a photo is still being compressed', () => {
  let finishCompression;

  beforeEach(async () => {
    const services = await openExpenseForm();
    services.compressImage = () => new Promise((resolve) => (finishCompression = resolve));
    await typeText('Amount', '18500');
    await pressRadio('Decor');
    await pressButton('Photos');
    await pressButton('Save expense');
  });

  test('waits for the photo', async () => {
    await runAndSettle(() => finishCompression(new Uint8Array(1)));

    await pressTab('Money');
    await pressButton('Decor');
    expect(await screen.findByRole('button', { name: PHOTO_NAME })).toBeOnTheScreen();
  });

  test('cannot be discarded', async () => {
    await pressButton('Close');

    expect(screen.queryByText('Discard what you entered?')).toBeNull();
    expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
  });
});

test('"Attach contract" saves a PDF on the vendor', async () => {
  await openVendor();

  await pressButton('Attach contract');
  await pressButton('Files');

  expect(await screen.findByRole('button', { name: 'Contract.pdf' })).toBeOnTheScreen();
});

test.each([
  ['camera', 'Camera', /^Allow the camera/],
  ['photos', 'Photos', /^Allow photos/],
])('denied %s permission shows a hint and offers the file picker', async (source, label, hint) => {
  const { deniedSources } = await openVendor();
  deniedSources.add(source);

  await pressButton(label);
  await screen.findByText(hint);
  await pressButton('Choose a file');

  expect(await screen.findByRole('button', { name: 'Contract.pdf' })).toBeOnTheScreen();
});

test('a PDF over 20 MB is refused with its size', async () => {
  const { fileStore } = await openVendor({
    ...buildSamplePdf(),
    bytes: new Uint8Array(23 * 1024 ** 2),
  });

  await pressButton('Files');

  expect(
    await screen.findByText('“Contract.pdf” is 23 MB. A file can be up to 20 MB.'),
  ).toBeOnTheScreen();
  expect(fileStore.bytesByPath.size).toBe(0);
});

test('an attachment that cannot be saved is reported and leaves no file', async () => {
  const { fileStore, keyValueStorage } = await openVendor();
  keyValueStorage.writeError = new Error('ENOSPC');

  await pressButton('Files');

  expect(await screen.findByText(i18n.t('rejections:storage_failed'))).toBeOnTheScreen();
  expect(fileStore.bytesByPath.size).toBe(0);
});
