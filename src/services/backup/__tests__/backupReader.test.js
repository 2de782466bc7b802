import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import mapKeys from 'lodash/mapKeys';
import omitBy from 'lodash/omitBy';
import { buildBackupFile } from '../../../../dev/backupSamples';
import { attachSampleFile } from '../../../../dev/sampleFiles';
import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { concatBytes } from '../../../utils/bytes';
import { BackupError } from '../backupFormat';
import {
  createEmptyDevice,
  createSourceDevice,
  editJsonLines,
  editZip,
  readBackupBytes,
} from './support/devices';

const DIRECTORY_FIELD_OFFSETS = { flags: 8, method: 10, size: 24 };

let source;

beforeAll(async () => {
  source = await createSourceDevice();
});

function setRecordsHeaderField(field, value) {
  const bytes = Buffer.from(source.zipBytes);
  const headerOffset = bytes.lastIndexOf('records.jsonl') - 46;
  bytes.writeUIntLE(value, headerOffset + DIRECTORY_FIELD_OFFSETS[field], field === 'size' ? 4 : 2);
  return bytes;
}

function flipByte(offset) {
  return source.zipBytes.map((byte, index) => (index === offset ? byte ^ 0xff : byte));
}

function setEntry(path, bytes = strToU8('x')) {
  return editZip(source.zipBytes, (files) => ({ ...files, [path]: bytes }));
}

function editRecords(entity, values) {
  return editJsonLines(source.zipBytes, 'records.jsonl', (records) =>
    records.map((record) => (record.entity === entity ? { ...record, ...values } : record)),
  );
}

const dropLastLine = (path) => editJsonLines(source.zipBytes, path, (items) => items.slice(0, -1));
const dropEntries = (suffix) =>
  editZip(source.zipBytes, (files) => omitBy(files, (bytes, path) => path.endsWith(suffix)));

test.each([
  ['an empty file', 'foreign', () => new Uint8Array()],
  ['a file that is not a zip', 'foreign', () => strToU8('Date,Amount\n'.repeat(10))],
  ['a zip without a manifest', 'foreign', () => zipSync({ 'xl/workbook.xml': strToU8('<a/>') })],
  ['a file without its last byte', 'truncated', () => source.zipBytes.slice(0, -1)],
  ['the first kilobyte of a file', 'truncated', () => source.zipBytes.slice(0, 1024)],
  [
    'a newer format',
    'newer_format',
    () => setEntry('toran-backup.json', strToU8('{"format_version":2}')),
  ],
  ['a manifest that is not JSON', 'damaged', () => setEntry('toran-backup.json')],
  [
    'a line of a megabyte',
    'damaged',
    () => setEntry('records.jsonl', strToU8(' '.repeat(2 ** 20))),
  ],
  [
    'a changed byte in a receipt',
    'damaged',
    () => flipByte(Buffer.from(source.zipBytes).indexOf('CASH MEMO')),
  ],
  [
    'an entry that inflates past its declared size',
    'damaged',
    () => setRecordsHeaderField('size', 100),
  ],
  ['more than 2 GB unpacked', 'too_large', () => setRecordsHeaderField('size', 2 ** 31)],
  [
    'more than 256 MB of records',
    'part_too_large',
    () => setRecordsHeaderField('size', 2 ** 28 + 1),
  ],
  ['a Zip64 entry', 'unsupported_zip', () => setRecordsHeaderField('size', 2 ** 32 - 1)],
  ['Deflate64', 'unsupported_zip', () => setRecordsHeaderField('method', 9)],
  ['an encrypted entry', 'encrypted', () => setRecordsHeaderField('flags', 1)],
  ['a second manifest', 'several_backups', () => setEntry('older/toran-backup.json')],
  ['a removed receipt', 'incomplete', () => dropEntries('.pdf')],
  ['a removed history', 'incomplete', () => dropEntries('history.jsonl')],
  ['a removed record', 'inconsistent', () => dropLastLine('records.jsonl')],
  ['a removed audit entry', 'inconsistent', () => dropLastLine('history.jsonl')],
  ['a fractional amount', 'inconsistent', () => editRecords('due', { amount_paise: 10.5 })],
  [
    'a gift that disagrees with its cash entry',
    'inconsistent',
    () => editRecords('gift', { amount_paise: 100 }),
  ],
  [
    'an attachment id that is a path',
    'inconsistent',
    () => editRecords('attachment', { id: '../x' }),
  ],
])('%s is refused as %s', async (description, code, buildBytes) => {
  await expect(readBackupBytes(buildBytes())).rejects.toMatchObject({ code });
});

test.each(['../x.jpg', 'attachments/../../x.jpg', '/x.jpg', '..\\x.jpg', 'C:\\x.jpg'])(
  'the entry path %s is refused',
  async (path) => {
    await expect(readBackupBytes(setEntry(path))).rejects.toMatchObject({ code: 'unsafe_path' });
  },
);

test.each([
  ['a parent directory', (path) => `शादी backup/${path}`],
  ['backslashes', (path) => `backup/${path}`.replaceAll('/', '\\')],
  ['a leading dot segment', (path) => `./${path}`],
])(
  'a backup zipped again with %s and system files has the same contents',
  async (name, mapPath) => {
    const zipBytes = editZip(source.zipBytes, (files) => ({
      '__MACOSX/._toran-backup.json': strToU8('x'),
      '.DS_Store': strToU8('x'),
      ...mapKeys(files, (bytes, path) => mapPath(path)),
    }));

    const backup = await readBackupBytes(zipBytes);

    expect(backup.records.listEveryRecord()).toEqual(source.builder.records.listEveryRecord());
    expect(backup.attachments).toHaveLength(3);
  },
);

test('a receipt of several chunks that contains zip signatures is read whole', async () => {
  const target = { ...createEmptyDevice(), builder: createWeddingBuilder() };
  const bytes = concatBytes(Array(80).fill(source.zipBytes));
  const file = { name: 'Portfolio.pdf', mime: 'application/pdf', bytes };
  const attachment = await attachSampleFile(target, target.builder.createRecord('expense'), file);

  const backup = await readBackupBytes((await buildBackupFile(target)).bytes);

  expect(Buffer.compare(await backup.readAttachment(attachment), bytes)).toBe(0);
});

test('Devanagari text survives chunk boundaries', async () => {
  const builder = createWeddingBuilder();
  const letter = fc.constantFrom(...'कखगघचछजझटठडढतथदधनपफबभम');
  const note = fc.string({ unit: letter, minLength: 2000, maxLength: 2000 });
  for (const description of fc.sample(note, { seed: 1, numRuns: 80 }))
    builder.createRecord('expense', { description });

  const backup = await readBackupBytes((await buildBackupFile({ builder })).bytes);

  expect(backup.records.listAll('expense')).toEqual(builder.records.listAll('expense'));
});

test('a changed byte anywhere is refused with a cause or leaves the history equal', async () => {
  const expectedJson = JSON.stringify((await readBackupBytes(source.zipBytes)).auditEntries);
  const property = fc.asyncProperty(fc.nat(source.zipBytes.length - 1), async (offset) => {
    const isHandled = await readBackupBytes(flipByte(offset)).then(
      ({ auditEntries }) => JSON.stringify(auditEntries) === expectedJson,
      (error) => error instanceof BackupError,
    );
    expect(isHandled).toBe(true);
  });

  await fc.assert(property, { seed: 1, numRuns: 300 });
});
