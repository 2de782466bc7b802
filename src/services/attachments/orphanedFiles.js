// Deletes the attachment files that a killed form or an interrupted restore left unreferenced.

import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import { getAttachmentPath } from '../../domain/entities/attachment';
import { extractIds } from '../../domain/ids';
import { openCommitLog } from '../storage/commitLog';
import { isSameWedding, listStoredWeddings } from '../storage/weddingCatalog';

// `state` holds the queued and rejected operations, whose attachments are not records yet.
async function readReferencedIds(keyValueStorage, wedding) {
  const { records, state } = await (await openCommitLog(keyValueStorage, wedding)).loadSnapshot();
  return new Set(records.map(({ id }) => id).concat(extractIds(JSON.stringify([...state]))));
}

/**
 * Deletes each of `paths` that no stored wedding of any account references. If a wedding that
 * could reference one is unreadable, it rejects and deletes nothing.
 *
 * @param paths Listed before any form opened, since a form's files have no record until it is saved.
 * @param openState The open wedding's state. Storage is not read when it references every path.
 */
export async function deleteOrphanedFiles({ keyValueStorage, fileStore }, paths, openState) {
  let orphanedPaths = difference(
    paths,
    openState.records.listAll('attachment').map(getAttachmentPath),
  );
  if (orphanedPaths.length === 0) return;

  const isOpen = (wedding) => isSameWedding(wedding, openState.wedding);
  for (const wedding of sortBy(await listStoredWeddings(keyValueStorage), isOpen)) {
    const referencedIds = await readReferencedIds(keyValueStorage, wedding);
    orphanedPaths = orphanedPaths.filter((path) => !referencedIds.has(extractIds(path)[0]));
    if (orphanedPaths.length === 0) return;
  }
  for (const path of orphanedPaths) await fileStore.deleteFile(path);
}
