// Report previews, ranges and sharing, through the rendered app.

import { screen } from '@testing-library/react-native';
import { getTimestampInDays } from '../../dev/gallery/familyServices';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { addDays } from '../../src/domain/dates';
import { launchAndOpen, launchAsMember, openFromMore } from '../support/appFlows';
import { launchApp, pressButton, pressRadio, pressTab, selectDate } from '../support/phoneDriver';
import { shareOpenReport } from '../support/reportFlows';

function buildWeddingWithCash() {
  const builder = createWeddingBuilder();
  builder.createRecord('cash_entry', {
    amount_paise: 30_000_00,
    date: addDays(builder.today, -40),
  });
  builder.createRecord('expense', { amount_paise: 12_000_00, mode: 'cash' });
  return builder;
}

async function openCashReport(builder = buildWeddingWithCash()) {
  const services = await launchAndOpen(builder, 'Reports');
  await pressButton('Cash ledger');
  return services;
}

test('a cash report for a preset range starts with the opening balance', async () => {
  await openCashReport();
  await pressRadio('Last 7 days');

  expect(screen.getByLabelText('Opening balance: ₹30,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Closing balance: ₹18,000')).toBeOnTheScreen();
});

test('an export holds only the chosen dates', async () => {
  const builder = buildWeddingWithCash();
  const services = await openCashReport(builder);
  await pressRadio('Choose dates');
  await selectDate('To', addDays(builder.today, -40));
  const csv = Buffer.from((await shareOpenReport('CSV', services.sharedFiles)).bytes).toString();

  expect(csv).toContain('Withdrawal');
  expect(csv).not.toContain('Sweets');
});

test('a Viewer exports a PDF after the plan has lapsed', async () => {
  const services = await launchAsMember(buildWeddingWithCash(), {
    role: 'viewer',
    planExpiresAt: getTimestampInDays(-1),
  });
  await openFromMore('Reports');
  await pressButton('Budget vs actual');

  expect((await shareOpenReport('PDF', services.sharedPdfs)).html).toContain('₹12,000');
});

test('a failed export says so and can be repeated', async () => {
  const services = await openCashReport();
  jest.spyOn(services, 'sharePdf').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Share as PDF');
  expect(await screen.findByText(/^This could not be shared/)).toBeOnTheScreen();

  expect((await shareOpenReport('PDF', services.sharedPdfs)).name).toMatch(/^Cash ledger .*\.pdf$/);
});

test("a vendor's statement is shared as a message with its references and balance", async () => {
  const builder = createWeddingBuilder();
  builder.createRecord('vendor', { contract_amount_paise: 90_000_00 });
  builder.createRecord('payment', { reference: 'UTR 4471' });
  const services = await launchApp({ builder });
  await pressTab('Vendors');
  await pressButton('Sharma Caterers');
  await pressButton('Statement');

  expect(await shareOpenReport('Message', services.sharedTexts)).toMatch(
    /Balance to pay: ₹80,000.*UTR 4471/s,
  );
});
