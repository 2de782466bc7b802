// Backing up, the reminder, and restoring, through the rendered app.

import { screen } from '@testing-library/react-native';
import { buildBackupFile, buildWeddingWithEveryEntity } from '../../dev/backupSamples';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { getTimestampInDays, prepareFamily } from '../../dev/gallery/familyServices';
import { moveFileToCloud } from '../../dev/sampleFiles';
import { getToday } from '../../src/domain/dates';
import { listStoredWeddings } from '../../src/services/storage/weddingCatalog';
import { formatDate } from '../../src/utils/dateFormats';
import { openFromMore } from '../support/appFlows';
import { launchApp, pressButton, restartApp, runAndSettle } from '../support/phoneDriver';
import { chooseBackupFile, readStoredWedding } from '../support/storedWeddings';

// The wedding is 20 days old. With `familyOptions`, its contract is only in the cloud.
async function launchSourceDevice(familyOptions) {
  const services = createFakeServices();
  const builder = await buildWeddingWithEveryEntity(services.fileStore, {
    time: getTimestampInDays(-20),
  });
  if (familyOptions) {
    await moveFileToCloud(
      { ...services, builder },
      builder.findByName('attachment', 'Contract.pdf'),
    );
    await prepareFamily(familyOptions)(services, builder);
  }
  await launchApp({ builder, services });
  return { ...services, builder };
}

async function openBackupScreen() {
  await openFromMore('Backup');
}

async function makeBackup(answer = 'Yes, it is safe') {
  await openBackupScreen();
  await pressButton('Back up');
  await pressButton(answer);
}

async function restoreOnFreshInstall(file) {
  const services = await restartApp(createFakeServices());
  await chooseBackupFile(services, file);
  await pressButton('Restore this wedding');
  await screen.findByRole('tab', { name: 'Home' });
  return services;
}

test('a backup restores onto a fresh install with equal records, totals and attachment bytes', async () => {
  const source = await launchSourceDevice();
  await makeBackup();

  const target = await restoreOnFreshInstall(source.sharedFiles[0]);

  expect(await readStoredWedding(target)).toEqual(await readStoredWedding(source));
  expect(screen.getByLabelText('Spent: ₹2,38,500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Still owed: ₹1,70,000')).toBeOnTheScreen();
  expect(screen.getByText('₹22,500')).toBeOnTheScreen();
});

test("a Viewer's backup of a lapsed family wedding restores as an editable one, with its cloud receipts", async () => {
  const source = await launchSourceDevice({
    role: 'viewer',
    planExpiresAt: getTimestampInDays(-1),
  });
  await makeBackup();

  const target = await restoreOnFreshInstall(source.sharedFiles[0]);

  expect(target.fileStore.bytesByPath.size).toBe(3);
  expect(screen.getByLabelText('Spent: ₹2,38,500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Expense' })).toBeOnTheScreen();
});

test('an offline family backup says what it lacks', async () => {
  const { cloud } = await launchSourceDevice({});
  await screen.findByRole('tab', { name: 'Home' });
  await runAndSettle(() => cloud.server.setState({ isOnline: false }));

  await makeBackup();

  expect(await screen.findByText(/^1 receipt is not in this backup/)).toBeOnTheScreen();
});

test('a saved backup becomes the last backup', async () => {
  await launchSourceDevice();

  await makeBackup();

  expect(await screen.findByLabelText(`Last backup: ${formatDate(getToday())}`)).toBeOnTheScreen();
});

test('a cancelled share does not count as a backup', async () => {
  await launchSourceDevice();

  await makeBackup('Not yet');

  expect(await screen.findByLabelText('Last backup: None yet')).toBeOnTheScreen();
});

test('a backup that cannot be written says so', async () => {
  const { fileStore } = await launchSourceDevice();
  fileStore.readBytes = () => Promise.reject(new Error('EIO'));
  await openBackupScreen();

  await pressButton('Back up');

  expect(await screen.findByText('The file was not made')).toBeOnTheScreen();
});

test('backing up from the reminder ends it', async () => {
  await launchSourceDevice();

  await pressButton('Back up now');
  await pressButton('Back up');
  await pressButton('Yes, it is safe');
  await pressButton('Back');

  await screen.findByRole('tab', { name: 'Home' });
  expect(screen.queryByText('Time for a backup')).toBeNull();
});

test('a dismissed reminder stays away after a restart', async () => {
  const services = await launchSourceDevice();
  await pressButton('Dismiss');

  await restartApp(services);

  await screen.findByRole('tab', { name: 'Home' });
  expect(screen.queryByText('Time for a backup')).toBeNull();
});

test('the preview shows the name, date and totals before anything is stored', async () => {
  const source = await launchSourceDevice();
  await openBackupScreen();

  await chooseBackupFile(source, await buildBackupFile(source));

  expect(await screen.findByText(/^Backed up: Today/)).toBeOnTheScreen();
  expect(screen.getByText('Meera & Arjun')).toBeOnTheScreen();
  expect(screen.getByLabelText('Spent: ₹2,38,500')).toBeOnTheScreen();
  expect(await listStoredWeddings(source.keyValueStorage)).toHaveLength(1);
});

test('a truncated file is refused with the cause', async () => {
  const source = await launchSourceDevice();
  const file = await buildBackupFile(source);
  await openBackupScreen();

  await chooseBackupFile(source, { ...file, bytes: file.bytes.slice(0, -100) });

  expect(await screen.findByText('This file is cut short')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore this wedding' })).toBeNull();
});
