// Gallery scenes of backup, restore and recovery.

import { buildBackupFile, buildWeddingWithEveryEntity } from '../../backupSamples';
import { attachSampleFile, buildSamplePhoto } from '../../sampleFiles';
import { createWeddingBuilder, storeWedding } from '../../weddingBuilder';
import { prepareFamily } from '../familyServices';
import { suspendRequest } from '../scriptedCloud';

const OPEN_BACKUP = ['More', 'Backup'];
const CHOOSE_FILE = [...OPEN_BACKUP, 'Restore from a backup', 'Choose a backup file'];
const RECEIPT_COUNT = 5;
const READ_DELAY_MS = 120;

async function prepareServices(services, builder) {
  const target = { ...services, builder };
  for (const expense of builder.records.listActive('expense').slice(0, RECEIPT_COUNT))
    await attachSampleFile(target, expense, buildSamplePhoto());
  services.queueDocument(await buildBackupFile(target));
}

function suspendFourthRead({ fileStore }) {
  const { readBytes } = fileStore;
  let readCount = 0;
  fileStore.readBytes = async (path) => {
    readCount += 1;
    await new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS));
    return readCount < 4 ? readBytes(path) : suspendRequest();
  };
}

function fillDisk(services) {
  services.keyValueStorage.writeError = new Error('ENOSPC');
  services.shareStream = () => Promise.reject(services.keyValueStorage.writeError);
}

async function queueTruncatedBackup({ fileStore, queueDocument }) {
  const builder = await buildWeddingWithEveryEntity(fileStore);
  const file = await buildBackupFile({ builder, fileStore });
  queueDocument({ ...file, bytes: file.bytes.subarray(0, 2000) });
}

function buildRecoveryScene(name, storedValue) {
  async function storeUnreadableWedding({ keyValueStorage }) {
    await storeWedding(keyValueStorage, createWeddingBuilder());
    await keyValueStorage.setItem((await keyValueStorage.getAllKeys())[0], storedValue);
    await storeWedding(keyValueStorage, createWeddingBuilder({ name: 'Neha & Kabir', seed: 2 }));
  }
  return { name, buildWedding: null, prepareServices: storeUnreadableWedding };
}

const buildScene = (name, steps) => ({ name: `backup-${name}`, prepareServices, steps });

export default [
  buildScene('reminder', [{ scrollTo: 'Time for a backup' }]),
  buildScene('never', OPEN_BACKUP),
  buildScene('progress', [...OPEN_BACKUP, suspendFourthRead, 'Back up', { waitFor: '60%' }]),
  buildScene('confirm', [...OPEN_BACKUP, 'Back up', { waitFor: 'Not yet' }]),
  buildScene('done', [...OPEN_BACKUP, 'Back up', 'Yes, it is safe']),
  buildScene('failed', [...OPEN_BACKUP, fillDisk, 'Back up']),
  {
    name: 'backup-family-offline',
    prepareServices: prepareFamily(),
    steps: [
      ...OPEN_BACKUP,
      ({ cloud }) => cloud.server.setState({ isOnline: false }),
      'Back up',
      'Not yet',
    ],
  },
  buildScene('restore-start', CHOOSE_FILE.slice(0, -1)),
  buildScene('restore-preview', [...CHOOSE_FILE, { waitFor: 'Restore this wedding' }]),
  buildScene('restore-failed', [...CHOOSE_FILE, fillDisk, 'Restore this wedding']),
  { name: 'backup-restore-refused', prepareServices: queueTruncatedBackup, steps: CHOOSE_FILE },
  buildRecoveryScene('backup-recovery', '{"format_version":1,"rec'),
  buildRecoveryScene('backup-recovery-newer', '{"format_version":2}'),
];
