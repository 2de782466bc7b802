// The recovery screen of a wedding that cannot be read, through the rendered app.

import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { buildBackupFile } from '../../dev/backupSamples';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createWeddingBuilder, storeWedding } from '../../dev/weddingBuilder';
import { launchApp, pressButton } from '../support/phoneDriver';
import { chooseBackupFile } from '../support/storedWeddings';

const TRUNCATED_VALUE = '{"format_version":1,"records":[{"na';

async function launchWithDamagedValue({ value = TRUNCATED_VALUE, otherBuilder } = {}) {
  const services = createFakeServices();
  await storeWedding(services.keyValueStorage, createWeddingBuilder());
  const [[key, originalValue]] = services.keyValueStorage.valuesByKey;
  await services.keyValueStorage.setItem(key, value);
  await launchApp({ services, builder: otherBuilder });
  return { services, key, originalValue };
}

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });

test('data of a newer format asks for an update', async () => {
  await launchWithDamagedValue({ value: '{"format_version":2}' });

  expect(await screen.findByText('Update Toran to open this wedding')).toBeOnTheScreen();
});

test('a retry that fails says so', async () => {
  await launchWithDamagedValue();

  await pressButton('Try again');

  expect(await screen.findByText('It still cannot be opened.')).toBeOnTheScreen();
});

test('a retry opens the wedding once it is readable', async () => {
  const { services, key, originalValue } = await launchWithDamagedValue();
  await services.keyValueStorage.setItem(key, originalValue);

  await pressButton('Try again');

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('the raw export holds the unreadable value as it is', async () => {
  const { services, key } = await launchWithDamagedValue();

  await pressButton('Export the raw data');

  await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
  const files = unzipSync(services.sharedFiles[0].bytes);
  expect(JSON.parse(strFromU8(files['storage.jsonl']))).toEqual({ key, value: TRUNCATED_VALUE });
});

test('restoring a backup opens it and leaves the unreadable value untouched', async () => {
  const { services, key } = await launchWithDamagedValue();

  await chooseBackupFile(services, await buildBackupFile({ builder: createWeddingBuilder() }));
  await pressButton('Restore this wedding');

  await findHomeTab();
  expect(await services.keyValueStorage.getItem(key)).toBe(TRUNCATED_VALUE);
});

test('another wedding on the phone can still be opened', async () => {
  await launchWithDamagedValue({
    otherBuilder: createWeddingBuilder({ name: 'Neha & Kabir', seed: 2 }),
  });

  await pressButton('Open Neha & Kabir');

  expect(await findHomeTab()).toBeOnTheScreen();
});
