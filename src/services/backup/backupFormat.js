// The entry names, manifest and limits of a backup file. See docs/backup-format.md.

import * as v from 'valibot';
import CodedError from '../../domain/CodedError';
import {
  countSchema,
  createIntegerSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../../domain/fieldSchemas';

export const BACKUP_FORMAT_VERSION = 1;
export const ZIP_MIME = 'application/zip';
export const MANIFEST_PATH = 'toran-backup.json';
export const RECORDS_PATH = 'records.jsonl';
export const HISTORY_PATH = 'history.jsonl';

export const MAX_BACKUP_BYTES = 2 * 1024 ** 3;
// Unlike attachments, records and history are held in memory during a restore.
export const MAX_LEDGER_BYTES = 256 * 1024 ** 2;

export const manifestSchema = v.object({
  format_version: v.literal(BACKUP_FORMAT_VERSION),
  created_at: timestampSchema,
  user_id: nameSchema,
  record_count: createIntegerSchema({ min: 1 }),
  audit_entry_count: countSchema,
  omitted_attachment_ids: v.array(idSchema),
});

/** A backup that cannot be written or restored. `code` is a key under `backup:errors`. */
export class BackupError extends CodedError {
  name = 'BackupError';
}

/** Throws a BackupError with `code` and `details` unless `isValid`. */
export function assertBackup(isValid, code, details) {
  if (!isValid) throw new BackupError(code, details);
}
