import times from 'lodash/times';
import { createWeddingBuilder, storeWedding } from '../../../../dev/weddingBuilder';
import { getAttachmentPath } from '../../../domain/entities/attachment';
import { MAX_ATTACHMENT_BYTES } from '../../../domain/limits';
import { openLocalWorkspaceStore } from '../../../stores/localWorkspaceStore';
import { shareBackup } from '../backupWriter';
import { createEmptyDevice, createSourceDevice, readBackupBytes } from './support/devices';

async function backUpDevice(device, options) {
  return shareBackup(device, await openLocalWorkspaceStore(device, device.wedding), options);
}

async function createOversizedDevice() {
  const device = createEmptyDevice();
  const builder = createWeddingBuilder();
  times(103, () => builder.createRecord('attachment', { size_bytes: MAX_ATTACHMENT_BYTES }));
  return { ...device, wedding: await storeWedding(device.keyValueStorage, builder) };
}

test('a missing file is left out, and the backup stays restorable', async () => {
  const device = await createSourceDevice();
  const attachment = device.builder.findByName('attachment', 'Contract.pdf');
  await device.fileStore.deleteFile(getAttachmentPath(attachment));

  const { omittedAttachments } = await backUpDevice(device);

  expect(omittedAttachments).toEqual([attachment]);
  expect((await readBackupBytes(device.sharedFiles[0].bytes)).attachments).toHaveLength(2);
});

test('progress is reported for the entries, then the receipts', async () => {
  const stages = new Set();

  await backUpDevice(await createSourceDevice(), { onProgress: ({ stage }) => stages.add(stage) });

  expect([...stages]).toEqual(['entries', 'receipts']);
});

test('a cancelled backup shares nothing', async () => {
  const device = await createSourceDevice();

  await expect(backUpDevice(device, { signal: AbortSignal.abort() })).rejects.toThrow('aborted');

  expect(device.sharedFiles).toEqual([]);
});

test('a backup too large to restore is refused', async () => {
  await expect(backUpDevice(await createOversizedDevice())).rejects.toMatchObject({
    code: 'receipts_too_large',
  });
});

test('an oversized wedding can be backed up without its files', async () => {
  const device = await createOversizedDevice();

  await backUpDevice(device, { omitsAttachments: true });

  const { records } = await readBackupBytes(device.sharedFiles[0].bytes);
  expect(records.listAll('attachment')).toHaveLength(103);
});

test('a family wedding with a dangling reference is refused as still syncing', async () => {
  const device = await createSourceDevice();
  const store = await openLocalWorkspaceStore(device, device.wedding);
  store.setState(({ records }) => ({
    sync: { state: 'offline' },
    records: records.removeRecords(records.listAll('vendor')),
  }));

  await expect(shareBackup(device, store)).rejects.toMatchObject({ code: 'still_syncing' });
});
