// Opening photos and PDFs, through the rendered app.

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { encodeDataUri } from '../../dev/fakes/dataUri';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { prepareFamily } from '../../dev/gallery/familyServices';
import {
  attachSampleFile,
  buildSamplePdf,
  buildSamplePhoto,
  moveFileToCloud,
} from '../../dev/sampleFiles';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { trashOpenRecord } from '../support/appFlows';
import { launchApp, pressButton, pressTab, runAndSettle, typeText } from '../support/phoneDriver';

const PHOTO = buildSamplePhoto();

async function openAttachment(file, prepareDevice) {
  const services = createFakeServices();
  const builder = createWeddingBuilder();
  const expense = builder.createRecord('expense', { description: 'Marigold strings' });
  const attachment = await attachSampleFile({ ...services, builder }, expense, file);
  await prepareDevice?.({ services, builder, attachment });
  await launchApp({ builder, services });
  await pressTab('Money');
  await pressButton(/Marigold strings/);
  await pressButton(file.name);
  return services;
}

function openCloudPhoto({ mediaMode = 'succeed', role } = {}) {
  return openAttachment(PHOTO, async ({ services, builder, attachment }) => {
    await moveFileToCloud({ ...services, builder }, attachment);
    services.mediaStore.mode = mediaMode;
    await prepareFamily({ role })(services, builder);
  });
}

const findPhoto = () => screen.findByRole('img', { name: PHOTO.name });
const getTransform = () =>
  Object.assign({}, ...getAnimatedStyle(screen.getByTestId('zoomLayer')).transform);

test('an expense has a photo receipt: opening it displays the image in the app without leaving it', async () => {
  const services = await openAttachment(PHOTO);

  expect(await findPhoto()).toHaveProp('source', [{ uri: encodeDataUri(PHOTO.bytes) }]);
  expect([...services.openedUrls, ...services.sharedFiles]).toEqual([]);
});

test('a photo zooms with a pinch and then follows a drag', async () => {
  await openAttachment(PHOTO);
  const layout = { width: 400, height: 400 };
  await runAndSettle(() =>
    fireEvent(screen.getByTestId('zoomLayer'), 'layout', { nativeEvent: { layout } }),
  );

  await runAndSettle(() => {
    fireGestureHandler(getByGestureTestId('pinch'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2, focalX: 200, focalY: 200 },
    ]);
    fireGestureHandler(getByGestureTestId('pan'), [
      { translationX: 0 },
      { translationX: 0 },
      { translationX: 50 },
    ]);
  });

  expect(getTransform()).toEqual({ scale: 2, translateX: 50, translateY: 0 });
});

test('a double tap zooms in', async () => {
  await openAttachment(PHOTO);

  await runAndSettle(() => fireGestureHandler(getByGestureTestId('doubleTap')));

  await waitFor(() => expect(getTransform().scale).toBe(2.5));
});

test('sharing hands over the stored file', async () => {
  const services = await openAttachment(PHOTO);

  await pressButton('Share');

  expect(services.sharedFiles).toEqual([PHOTO]);
});

test('a trashed receipt leaves its expense and keeps its file', async () => {
  const services = await openAttachment(PHOTO);

  await trashOpenRecord();

  expect(await screen.findByText(/^Nothing attached yet/)).toBeOnTheScreen();
  expect(services.fileStore.bytesByPath.size).toBe(1);
});

test('a PDF shows its page count', async () => {
  await openAttachment(buildSamplePdf({ pageCount: 4 }));

  expect(await screen.findByText('Page 1 of 4')).toBeOnTheScreen();
});

test.each([
  ['ROHA1402', 'Page 1 of 3'],
  ['roha1402', 'That password did not work'],
])('entering %s for a protected PDF shows "%s"', async (password, expectedText) => {
  await openAttachment(buildSamplePdf({ password: 'ROHA1402' }));

  await pressButton('Enter password');
  await typeText('Password', password);
  await pressButton('Open PDF');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a corrupt PDF says that it is damaged', async () => {
  const pdf = buildSamplePdf();

  await openAttachment({ ...pdf, bytes: pdf.bytes.slice(0, -4) });

  expect(await screen.findByText('This file is damaged')).toBeOnTheScreen();
});

test('a photo that cannot be decoded says that it is damaged', async () => {
  await openAttachment(PHOTO);
  const photo = await findPhoto();

  await runAndSettle(() => fireEvent(photo, 'error', { nativeEvent: { error: 'Decode failed' } }));

  expect(screen.getByText('This file is damaged')).toBeOnTheScreen();
});

test('a missing file says so', async () => {
  await openAttachment(PHOTO, ({ services }) => services.fileStore.bytesByPath.clear());

  expect(await screen.findByText('This file is not on this phone')).toBeOnTheScreen();
});

describe('in family mode', () => {
  test("a Viewer downloads another phone's photo and cannot trash it", async () => {
    await openCloudPhoto({ role: 'viewer' });

    expect(await findPhoto()).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Move to trash' })).toBeNull();
  });

  test('a failed download can be tried again', async () => {
    const services = await openCloudPhoto({ mediaMode: 'fail' });
    await screen.findByText('Connect to see this file');
    services.mediaStore.mode = 'succeed';

    await pressButton('Try again');

    expect(await findPhoto()).toBeOnTheScreen();
  });

  test('a photo that another phone has not uploaded is marked as not backed up', async () => {
    await openAttachment(PHOTO, ({ services, builder }) => {
      services.fileStore.bytesByPath.clear();
      return prepareFamily()(services, builder);
    });

    expect(await screen.findByText('Not uploaded yet')).toBeOnTheScreen();
    expect(screen.getByText('Not backed up')).toBeOnTheScreen();
  });
});
