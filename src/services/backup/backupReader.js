// Reads and validates a whole backup file. It writes nothing.

import { strFromU8 } from 'fflate';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import { getAttachmentPath } from '../../domain/entities/attachment';
import { parseStoredAuditEntry, parseStoredRecord } from '../../domain/integrity/storedRecord';
import { assertWeddingIntegrity } from '../../domain/integrity/weddingIntegrity';
import { MAX_ATTACHMENT_BYTES } from '../../domain/limits';
import RecordSet from '../../domain/RecordSet';
import { OperationRejection } from '../../domain/rejection';
import { concatBytes } from '../../utils/bytes';
import {
  assertBackup,
  BACKUP_FORMAT_VERSION,
  BackupError,
  HISTORY_PATH,
  MANIFEST_PATH,
  manifestSchema,
  MAX_BACKUP_BYTES,
  MAX_LEDGER_BYTES,
  RECORDS_PATH,
} from './backupFormat';
import { startStage } from './progress';
import { listZipEntries, readVerifiedEntry, streamZipEntry } from './zipReader';

// An absolute path, a drive letter or a `..` segment.
const ESCAPING_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;
const NEWLINE_BYTE = 0x0a;
const MAX_LINE_BYTES = 500 * 1024;

function assertSize(entries, limitBytes, code) {
  const sizeBytes = sumBy(entries, 'sizeBytes');
  assertBackup(sizeBytes <= limitBytes, code, { sizeBytes, limitBytes });
}

// Returns `requireEntry(path)`. Paths are relative to the manifest, because a desktop tool that
// zips an unpacked backup again puts everything under one directory.
function indexEntries(entries) {
  assertBackup(!entries.some(({ path }) => ESCAPING_PATH.test(path)), 'unsafe_path');
  const manifestEntries = entries.filter(({ path }) => path.split('/').at(-1) === MANIFEST_PATH);
  assertBackup(manifestEntries.length > 0, 'foreign');
  assertBackup(manifestEntries.length === 1, 'several_backups');
  assertSize(entries, MAX_BACKUP_BYTES, 'too_large');

  const rootPath = manifestEntries[0].path.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  return function requireEntry(path, limitBytes = MAX_ATTACHMENT_BYTES) {
    const entry = entriesByPath.get(rootPath + path);
    assertBackup(entry, 'incomplete', { path });
    assertSize([entry], limitBytes, 'part_too_large');
    return entry;
  };
}

async function readManifest(file, entry) {
  const chunks = [];
  await streamZipEntry(file, entry, (chunk) => chunks.push(chunk));
  const value = JSON.parse(strFromU8(concatBytes(chunks)));
  assertBackup(!(value?.format_version > BACKUP_FORMAT_VERSION), 'newer_format');
  const { success, output } = v.safeParse(manifestSchema, value);
  assertBackup(success, 'damaged');
  return output;
}

async function readJsonLines(file, entry, parseItem, advanceProgress) {
  const items = [];
  let partialLine = new Uint8Array();
  function parseLines(bytes) {
    for (const line of strFromU8(bytes).split('\n')) {
      if (line.trim() !== '') items.push(parseItem(JSON.parse(line)));
    }
  }
  await streamZipEntry(file, entry, (chunk) => {
    const bytes = concatBytes([partialLine, chunk]);
    const completeLength = bytes.lastIndexOf(NEWLINE_BYTE) + 1;
    parseLines(bytes.subarray(0, completeLength));
    partialLine = bytes.subarray(completeLength);
    assertBackup(partialLine.length <= MAX_LINE_BYTES, 'damaged');
    return advanceProgress(chunk.length);
  });
  parseLines(partialLine);
  return items;
}

async function readLedger(file, requireEntry, manifest, options) {
  const entries = [RECORDS_PATH, HISTORY_PATH].map((path) => requireEntry(path, MAX_LEDGER_BYTES));
  const advanceProgress = startStage(options, 'checkEntries', sumBy(entries, 'sizeBytes'));
  const recordList = await readJsonLines(file, entries[0], parseStoredRecord, advanceProgress);
  const history = await readJsonLines(file, entries[1], parseStoredAuditEntry, advanceProgress);

  const records = new RecordSet().mergeRecords(recordList);
  const auditEntries = uniqBy(history, 'id');
  const hasExpectedCounts =
    recordList.length === manifest.record_count &&
    records.listEveryRecord().length === manifest.record_count &&
    auditEntries.length === manifest.audit_entry_count;
  assertBackup(hasExpectedCounts, 'inconsistent');
  assertWeddingIntegrity(records);
  return { records, auditEntries };
}

async function readContents(file, options) {
  const requireEntry = indexEntries(await listZipEntries(file));
  const manifest = await readManifest(file, requireEntry(MANIFEST_PATH));
  const ledger = await readLedger(file, requireEntry, manifest, options);

  const omittedIds = new Set(manifest.omitted_attachment_ids);
  const attachments = ledger.records.listAll('attachment').filter(({ id }) => !omittedIds.has(id));
  const requireFileEntry = (attachment) => requireEntry(getAttachmentPath(attachment));
  const fileEntries = attachments.map(requireFileEntry);
  const advanceProgress = startStage(options, 'checkReceipts', sumBy(fileEntries, 'sizeBytes'));
  for (const entry of fileEntries)
    await streamZipEntry(file, entry, (chunk) => advanceProgress(chunk.length));

  return {
    ...ledger,
    userId: manifest.user_id,
    createdAt: manifest.created_at,
    attachments,
    readAttachment: (attachment, onChunk) =>
      readVerifiedEntry(file, requireFileEntry(attachment), onChunk),
  };
}

/**
 * Validates the picked `file`, every attachment included, or rejects with a BackupError. Resolves
 * to `{ records, auditEntries, userId, createdAt, attachments, readAttachment }`; `attachments` are
 * those whose files the backup holds. `options` are those of `startStage`.
 */
export async function readBackup(file, options = {}) {
  try {
    return await readContents(file, options);
  } catch (cause) {
    if (cause instanceof OperationRejection)
      throw new BackupError('inconsistent', cause.details, { cause });
    if (cause.name === 'SyntaxError') throw new BackupError('damaged', {}, { cause });
    throw cause;
  }
}
