// The trash, through the rendered app.

import { screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { launchAndOpen, launchAsMember, openFromMore, trashOpenRecord } from '../support/appFlows';
import { launchApp, pressButton, pressTab } from '../support/phoneDriver';

function buildWeddingWithTrashedVendor() {
  const builder = createWeddingBuilder();
  const vendor = builder.createRecord('vendor');
  builder.createRecord('due');
  builder.trashRecord(vendor);
  return builder;
}

test('a trashed task returns when an Admin restores it, and the activity log shows both steps', async () => {
  const builder = createWeddingBuilder();
  builder.createRecord('task', { title: 'Book the band' });
  await launchApp({ builder });
  await pressTab('Plan');
  await pressTab('Tasks');
  await pressButton('Book the band');
  await trashOpenRecord();
  expect(screen.queryByText('Book the band')).toBeNull();

  await openFromMore('Trash');
  await pressButton('Restore Book the band');
  await pressButton('Back');
  await pressTab('Plan');
  expect(screen.getByText('Book the band')).toBeOnTheScreen();

  await openFromMore('Activity log');
  expect(await screen.findByText('Rohan deleted the task Book the band')).toBeOnTheScreen();
  expect(screen.getByText('Rohan restored the task Book the band')).toBeOnTheScreen();
});

test('a restored vendor brings its dues back', async () => {
  await launchAndOpen(buildWeddingWithTrashedVendor(), 'Trash');
  expect(screen.getByText('Vendor · with 1 due')).toBeOnTheScreen();
  await pressButton('Restore Sharma Caterers');
  expect(screen.getByText('The trash is empty')).toBeOnTheScreen();
  await pressButton('Back');
  await pressTab('Vendors');
  await pressButton('Sharma Caterers');

  expect(screen.getByText('Instalment')).toBeOnTheScreen();
});

test('a trashed vendor shows no payment schedule', async () => {
  await launchAndOpen(buildWeddingWithTrashedVendor(), 'Trash');

  await pressButton(/^Sharma Caterers/);

  expect(screen.getByText('This is in the trash')).toBeOnTheScreen();
  expect(screen.queryByText('Payment schedule')).toBeNull();
});

test('an Editor sees who deleted a record and when, but cannot restore it', async () => {
  await launchAsMember(buildWeddingWithTrashedVendor(), { role: 'editor' });
  await openFromMore('Trash');

  expect(screen.getByText('Deleted by Rohan')).toBeOnTheScreen();
  expect(screen.getByText(/, \d+:\d\d [ap]m$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Restore/ })).toBeNull();
});
