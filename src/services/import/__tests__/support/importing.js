// Runs the import's steps on a file, as its screens do.

import { toPickedFile } from '../../../../../dev/fakes/pickedFile';
import { buildCsvFile } from '../../../../../dev/sampleSpreadsheets';
import { createWeddingBuilder } from '../../../../../dev/weddingBuilder';
import { buildImportBatches } from '../../importBatches';
import { buildPreview } from '../../importPreview';
import { suggestSettings } from '../../importSettings';
import { readSpreadsheet } from '../../readSpreadsheet';

/** Returns a builder of an empty wedding whose date is 10 March 2027. */
export function createBuilder() {
  return createWeddingBuilder({ time: '2027-03-10T06:00:00Z' });
}

/**
 * Resolves to the preview of a file or CSV text, with the ticked `entries`, their `batches` and
 * the `skipCodes`. `overrides` are merged into the suggested settings.
 */
export async function previewFile(kind, source, options = {}) {
  const { builder = createBuilder(), canEditWedding = true, defaults, ...overrides } = options;
  const file = typeof source === 'string' ? buildCsvFile(source) : source;
  const sheets = await readSpreadsheet(toPickedFile(file));
  const settings = { ...suggestSettings(kind, sheets), ...overrides };
  const category = builder.findByName('category', 'Other').id;
  settings.defaults = { ...settings.defaults, category, ...defaults };

  const { records, today } = builder;
  const preview = buildPreview(sheets[settings.sheetIndex], settings, {
    records,
    today,
    canEditWedding,
  });
  const entries = preview.rows.filter(({ warning }) => !warning).map(({ entry }) => entry);
  return {
    ...preview,
    builder,
    entries,
    batches: buildImportBatches(kind, entries, { records, createId: () => builder.createId() }),
    skipCodes: preview.skippedRows.map(({ skipReason }) => skipReason.code),
  };
}

/** Returns the paise of each ticked entry of a preview. */
export function listTickedPaise({ entries }) {
  return entries.map(({ amountPaise }) => amountPaise);
}

/** Returns the warning code of each importable row of a preview, or null for a ticked row. */
export function listWarningCodes({ rows }) {
  return rows.map(({ warning }) => warning?.code ?? null);
}

/** Like `previewFile`, but saves the ticked rows and resolves to the builder. */
export async function importFile(kind, source, options) {
  const { builder, batches } = await previewFile(kind, source, options);
  for (const { operation } of batches) builder.submitOperation(operation);
  return builder;
}
