// The server accepts the operations of an Editor's spreadsheet import.

import { randomUUID } from 'node:crypto';
import { buildExpenseRows } from '../../../dev/sampleSpreadsheets';
import { getToday } from '../../../src/domain/dates';
import { buildImportBatches } from '../../../src/services/import/importBatches';
import { buildPreview } from '../../../src/services/import/importPreview';
import { suggestSettings } from '../../../src/services/import/importSettings';
import { startFamilyDevices } from '../support/familyDevices';
import { stopDevices, waitForConvergence } from '../support/TestDevice';

afterEach(stopDevices);

test("an Editor's import of several operations reaches the Admin's phone whole", async () => {
  const { admin, editor } = await startFamilyDevices();
  const { records, submitOperation } = editor.workspace;
  const sheet = { name: 'Expenses', rows: buildExpenseRows(70) };
  // Cash with a payer derives two ledger entries per row, which makes the largest operations.
  for (const cells of sheet.rows.slice(1)) cells.splice(3, 3, 100, 'Nani', 'Cash');
  const options = { records, today: getToday(), canEditWedding: false, createId: randomUUID };
  const { rows } = buildPreview(sheet, suggestSettings('expense', [sheet]), options);
  const entries = rows.map(({ entry }) => entry);

  for (const { operation } of buildImportBatches('expense', entries, options))
    await submitOperation(operation);
  await waitForConvergence([admin, editor]);

  expect(admin.totals).toMatchObject({ actualSpendPaise: 7_000_00, cashBalancePaise: 0 });
});
