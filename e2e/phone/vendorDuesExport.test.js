// The vendor dues workbook, read back with a different library from the one that wrote it.

import { readSheet } from 'read-excel-file/universal';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { addDays } from '../../src/domain/dates';
import { launchAndOpen } from '../support/appFlows';
import { pressButton } from '../support/phoneDriver';
import { shareOpenReport } from '../support/reportFlows';

test('the Excel report of vendor dues has one row per due, with its paid and open amounts', async () => {
  const builder = createWeddingBuilder();
  const dates = [-10, 10, 30].map((dayCount) => addDays(builder.today, dayCount));
  const [advance, instalment] = ['Advance', 'Instalment', 'Final'].map((label, index) =>
    builder.createRecord('due', { label, amount_paise: 1_00_000_00, due_date: dates[index] }),
  );
  builder.createRecord('payment', { due_id: advance.id, amount_paise: 1_00_000_00 });
  builder.createRecord('payment', { due_id: instalment.id, amount_paise: 40_000_50 });
  const services = await launchAndOpen(builder, 'Reports');
  await pressButton('Vendor dues');

  const file = await shareOpenReport('Excel', services.sharedFiles);

  expect(file.name).toMatch(/^Vendor dues .*\.xlsx$/);
  expect(await readSheet(file.bytes.buffer)).toEqual([
    ['Due date', 'Vendor', 'Due', 'Amount', 'Paid', 'Open', 'Status'],
    [new Date(dates[0]), 'Sharma Caterers', 'Advance', 100000, 100000, 0, 'Paid'],
    [new Date(dates[1]), 'Sharma Caterers', 'Instalment', 100000, 40000.5, 59999.5, 'Partly paid'],
    [new Date(dates[2]), 'Sharma Caterers', 'Final', 100000, 0, 100000, 'Open'],
    Array(7).fill(null),
    [null, 'Total', null, 300000, 140000.5, 159999.5, null],
  ]);
});
