// A small wedding that has every entity, and backup files made from it, for tests and the gallery.

import { shareBackup } from '../src/services/backup/backupWriter';
import { openLocalWorkspaceStore } from '../src/stores/localWorkspaceStore';
import { createFakeSharing } from './fakes/fakeSharing';
import { attachSampleFile, buildSamplePdf, buildSamplePhoto } from './sampleFiles';
import { createMemoryKeyValueStorage } from './memoryKeyValueStorage';
import { createWeddingBuilder, storeWedding } from './weddingBuilder';

/**
 * Resolves to a builder whose wedding has spent ₹2,38,500, owes ₹1,70,000 and holds ₹22,500 in cash.
 * The files of its three attachments, one of them trashed, are written to `fileStore`.
 */
export async function buildWeddingWithEveryEntity(fileStore, builderOptions) {
  const builder = createWeddingBuilder(builderOptions);
  const createRecord = (entity, values) => builder.createRecord(entity, values);

  createRecord('event', { name: 'संगीत' });
  createRecord('cash_entry', { amount_paise: 30_000_00 });
  const vendor = createRecord('vendor', { contract_amount_paise: 3_00_000_00 });
  const due = createRecord('due', { amount_paise: 1_00_000_00 });
  const advance = { amount_paise: 50_000_00, is_advance: true, due_id: due.id };
  const advances = [createRecord('payment', advance), createRecord('payment', advance)];
  createRecord('advance_confirmation', { payment_ids: advances.map(({ id }) => id) });
  builder.reverseEntry(createRecord('payment', { mode: 'cash' }));
  builder.refundPayment(createRecord('payment', { amount_paise: 40_000_00 }), {
    amount_paise: 10_000_00,
  });
  const expense = createRecord('expense', { description: 'Marigold strings', mode: 'cash' });
  builder.updateRecord(expense, { amount_paise: 18_500_00 });
  createRecord('reimbursement');
  createRecord('gold_purchase', { grams: 10.5, making_paise: 5_750_00 });
  createRecord('shopping_item', {
    bought: true,
    actual_paise: 16_000_00,
    date: builder.today,
    mode: 'upi',
  });
  createRecord('gift', { amount_paise: 11_000_00, is_added_to_cash: true });
  builder.trashRecord(createRecord('task'));

  const target = { builder, fileStore };
  await attachSampleFile(target, expense, buildSamplePhoto());
  await attachSampleFile(target, vendor, buildSamplePdf());
  builder.trashRecord(
    await attachSampleFile(target, expense, buildSamplePhoto('Blurred.jpg', 'Mali')),
  );
  return builder;
}

/** Resolves to `{ name, mime, bytes }` of a backup of `builder`, whose files are in `fileStore`. */
export async function buildBackupFile({ builder, fileStore }) {
  const services = {
    ...createFakeSharing(),
    fileStore,
    keyValueStorage: createMemoryKeyValueStorage(),
  };
  const wedding = await storeWedding(services.keyValueStorage, builder);
  await shareBackup(services, await openLocalWorkspaceStore(services, wedding));
  return services.sharedFiles[0];
}
