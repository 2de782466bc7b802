// Data written in format version 1 opens whole. The fixtures are frozen: never regenerate them.

import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { ENTITY_NAMES } from '../../src/domain/entities';
import device from '../fixtures/format-1/device.json';
import { launchApp, pressButton } from '../support/phoneDriver';
import { chooseBackupFile, readStoredWedding } from '../support/storedWeddings';

async function createStoredDevice() {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(device.values))
    await services.keyValueStorage.setItem(key, value);
  for (const [path, base64] of Object.entries(device.files))
    await services.fileStore.writeBytes(path, Buffer.from(base64, 'base64'));
  return services;
}

test('a stored wedding opens with its totals', async () => {
  await launchApp({ services: await createStoredDevice() });

  expect(await screen.findByLabelText('Spent: ₹2,38,500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Still owed: ₹1,70,000')).toBeOnTheScreen();
  expect(screen.getByText('₹22,500')).toBeOnTheScreen();
});

test('a stored wedding loads every record of every entity, and its history', async () => {
  const { records, auditEntries } = await readStoredWedding(await createStoredDevice());

  expect(new Set(records.map(({ entity }) => entity))).toEqual(new Set(ENTITY_NAMES));
  expect([records.length, auditEntries.length]).toEqual([45, 48]);
});

test('a backup restores to the records, history and files of the stored wedding', async () => {
  const bytes = readFileSync(require.resolve('../fixtures/format-1/backup.zip'));
  const services = await launchApp();

  await chooseBackupFile(services, { name: 'backup.zip', bytes });
  await pressButton('Restore this wedding');

  await screen.findByRole('tab', { name: 'Home' });
  expect(await readStoredWedding(services)).toEqual(
    await readStoredWedding(await createStoredDevice()),
  );
});
