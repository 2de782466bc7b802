// Splits an import into ordinary operations. A row is never split, so an interruption leaves it whole.

import maxBy from 'lodash/maxBy';
import { MAX_CHANGES_PER_OPERATION, MAX_OPERATION_BYTES } from '../../domain/limits';
import { buildCreateChange, buildOperation } from '../../domain/operations';
import { splitByLimits } from '../sync/splitByLimits';
import { listNewLinks } from './importPreview';
import { RULES_BY_KIND } from './kinds';

// An expense can derive two cash entries. Only a vendor with several instalments needs more.
const MIN_RECORDS_PER_ROW = 3;

function getBatchLimits(changeCountPerRow) {
  return {
    maxCount: Math.floor(
      MAX_CHANGES_PER_OPERATION / Math.max(MIN_RECORDS_PER_ROW, changeCountPerRow),
    ),
    // The remainder is for the operation's id, actor and time.
    maxBytes: MAX_OPERATION_BYTES - 1024,
  };
}

/**
 * Returns the `{ operation, rowCount }` batches that save `entries`, to be submitted in order. The
 * first ones create the people, categories and events that the entries refer to.
 */
export function buildImportBatches(kind, entries, { records, createId }) {
  const idsByNewLink = new Map(listNewLinks(entries).map((link) => [link, createId()]));
  const linkChanges = [...idsByNewLink].map(([{ entity, name }, id], index) =>
    buildCreateChange(entity, id, { name, sort: records.getTable(entity).size + index }),
  );

  const getLinkId = (link) => link && (link.id ?? idsByNewLink.get(link));
  const changesPerRow = entries.map((entry) => {
    const linkIds = {};
    for (const [linkName, link] of Object.entries(entry.links))
      linkIds[`${linkName}_id`] = getLinkId(link);
    return RULES_BY_KIND[kind].buildChanges(entry, linkIds, { createId, getLinkId });
  });
  const rowLimits = getBatchLimits(maxBy(changesPerRow, 'length')?.length ?? 1);

  return [
    ...splitByLimits(linkChanges, getBatchLimits(1)).map((changes) => ({
      operation: buildOperation(...changes),
      rowCount: 0,
    })),
    ...splitByLimits(changesPerRow, rowLimits).map((rowChanges) => ({
      operation: buildOperation(...rowChanges.flat()),
      rowCount: rowChanges.length,
    })),
  ];
}
