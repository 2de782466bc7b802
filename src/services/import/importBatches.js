// Splits an import into ordinary operations. A row is never split, so an interruption leaves it whole.

import { MAX_CHANGES_PER_OPERATION, MAX_OPERATION_BYTES } from '../../domain/limits';
import { buildCreateChange, buildOperation } from '../../domain/operations';
import { splitByLimits } from '../sync/splitByLimits';
import { listNewLinks } from './importPreview';
import { RULES_BY_KIND } from './kinds';

// A vendor with its advance and due; or an expense, which can derive two cash entries.
const MAX_RECORDS_PER_ROW = 3;
const BATCH_LIMITS = {
  maxCount: Math.floor(MAX_CHANGES_PER_OPERATION / MAX_RECORDS_PER_ROW),
  // The remainder is for the operation's id, actor and time.
  maxBytes: MAX_OPERATION_BYTES - 1024,
};

/**
 * Returns the `{ operation, rowCount }` batches that save `entries`, to be submitted in order. The
 * first ones create the people, categories and events that the entries refer to.
 */
export function buildImportBatches(kind, entries, { records, createId }) {
  const idsByNewLink = new Map(listNewLinks(entries).map((link) => [link, createId()]));
  const linkChanges = [...idsByNewLink].map(([{ entity, name }, id], index) =>
    buildCreateChange(entity, id, { name, sort: records.getTable(entity).size + index }),
  );

  const changesPerRow = entries.map((entry) => {
    const linkIds = {};
    for (const [linkName, link] of Object.entries(entry.links))
      linkIds[`${linkName}_id`] = link && (link.id ?? idsByNewLink.get(link));
    return RULES_BY_KIND[kind].buildChanges(entry, linkIds, createId);
  });

  return [
    ...splitByLimits(linkChanges, BATCH_LIMITS).map((changes) => ({
      operation: buildOperation(...changes),
      rowCount: 0,
    })),
    ...splitByLimits(changesPerRow, BATCH_LIMITS).map((rowChanges) => ({
      operation: buildOperation(...rowChanges.flat()),
      rowCount: rowChanges.length,
    })),
  ];
}
