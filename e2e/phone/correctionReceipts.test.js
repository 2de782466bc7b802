// The receipts of a reversed entry, in the form that replaces it.

import { screen } from '@testing-library/react-native';
import { buildSamplePdf } from '../../dev/sampleFiles';
import { getAttachmentPath } from '../../src/domain/entities/attachment';
import {
  buildWeddingWithVendor,
  openMoneySection,
  reverseOpenEntry,
  VENDOR_NAME,
} from '../support/moneyFlows';
import { pressButton, runAndSettle, typeText } from '../support/phoneDriver';
import { readStoredWedding } from '../support/storedWeddings';

const RECEIPT = buildSamplePdf();
const RECEIPT_BASE64 = Buffer.from(RECEIPT.bytes).toString('base64');

async function reverseEntryWithReceipt(entity) {
  const builder = buildWeddingWithVendor();
  builder.createRecord(entity, { mode: 'cash', description: VENDOR_NAME, note: VENDOR_NAME });
  const services = await openMoneySection(builder, 'Cash');
  services.queueDocument(RECEIPT);
  await pressButton(VENDOR_NAME);
  await pressButton('Files');
  await screen.findByText(RECEIPT.name);
  await reverseOpenEntry('Typing mistake');
  return services;
}

async function readReplacementReceipt(services, entity) {
  const { records, files } = await readStoredWedding(services);
  const replacement = records.find(
    (record) => record.entity === entity && record.amount_paise === 1_234_00,
  );
  return files[getAttachmentPath(records.find(({ owner_id }) => owner_id === replacement.id))];
}

test.each(['payment', 'expense', 'cash_entry'])(
  'the replacement of a reversed %s owns a copy of its receipt',
  async (entity) => {
    const services = await reverseEntryWithReceipt(entity);
    await pressButton('Add the right entry');
    await screen.findByLabelText(`Remove ${RECEIPT.name}`);
    await typeText('Amount', '1234');
    await pressButton(/^Save /);

    expect(await readReplacementReceipt(services, entity)).toBe(RECEIPT_BASE64);
  },
);

test('a save waits for a receipt that is still being copied', async () => {
  const services = await reverseEntryWithReceipt('payment');
  let finishRead;
  jest
    .spyOn(services.fileStore, 'readBytes')
    .mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)));
  await pressButton('Add the right entry');
  await typeText('Amount', '1234');
  await pressButton('Save payment');

  await runAndSettle(() => finishRead(RECEIPT.bytes));

  expect(await readReplacementReceipt(services, 'payment')).toBe(RECEIPT_BASE64);
});

test('a receipt whose file is missing is reported as not copied', async () => {
  const { fileStore } = await reverseEntryWithReceipt('payment');
  fileStore.bytesByPath.clear();

  await pressButton('Add the right entry');

  expect(
    await screen.findByText(/was not copied\. It is still on the reversed entry/),
  ).toBeOnTheScreen();
});
