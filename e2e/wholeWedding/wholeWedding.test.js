// One whole wedding, entered once through the rendered phone app. Each client that shows it is
// compared with independent totals.

import { screen } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';
import { readSheet } from 'read-excel-file/universal';
import { launchChromium } from '../../dev/browser';
import { serveWebClient } from '../../dev/web/hosting';
import { CONTEXT_OPTIONS, showPath, signIn, waitForSync } from '../../dev/web/webSession';
import { openFromMore } from '../support/appFlows';
import { pressButton, pressTab } from '../support/phoneDriver';
import { shareOpenReport } from '../support/reportFlows';
import {
  closePhone,
  findSyncButton,
  launchFamilyApp,
  launchPhone,
} from '../family/support/familyApp';
import * as expected from './support/expectedTotals';
import { runFamilyModeSteps } from './support/familyModeSteps';
import { runFreeModeSteps } from './support/freeModeSteps';

const WEDDING_TIMEOUT_MS = 10 * 60_000;

const FIGURES_BY_REPORT = {
  'Budget vs actual': {
    'Spent so far': expected.SPEND,
    Remaining: expected.BUDGET - expected.SPEND,
    'Still owed': expected.OUTSTANDING,
  },
  'Vendor dues': {
    'Still owed': expected.OUTSTANDING,
    'Open dues': expected.OPEN_DUES,
    Overdue: expected.OVERDUE,
    'Paid on dues': expected.PAID_ON_DUES,
  },
  'Cash ledger': { 'Cash in hand': expected.CASH_BALANCE },
  Gold: { Value: expected.GOLD_VALUE, Payable: expected.GOLD_PAYABLE },
  'Gift book': { 'Cash gifts': expected.CASH_GIFTS },
  'Who paid': { 'Total put in': expected.CONTRIBUTION_TOTAL + expected.GIFTS_ADDED_TO_CASH },
  'Full ledger': {
    'Spent so far': expected.SPEND,
    Payments: expected.SPEND - expected.EXPENSES,
    Expenses: expected.EXPENSES,
    'Cash in hand': expected.CASH_BALANCE,
  },
};

let phone;
let family;

function formatPaise(paise) {
  return `₹${(paise / 100).toLocaleString('en-IN', { minimumFractionDigits: paise % 100 ? 2 : 0 })}`;
}

function parseLabelledPaise(accessibleName) {
  return Math.round(100 * Number(accessibleName.split(': ₹')[1].replaceAll(',', '')));
}

/** Returns the amount in paise that the screen shows for each key of `amountsByLabel`. */
function readShownAmounts(amountsByLabel) {
  return mapValues(amountsByLabel, (_, label) => {
    const { props } = screen.getByLabelText(new RegExp(`^${label}: ₹`));
    return parseLabelledPaise(props['aria-label'] ?? props.accessibilityLabel);
  });
}

async function openReport(title) {
  phone.services.sharedPdfs.length = 0;
  phone.services.sharedFiles.length = 0;
  await launchPhone({ phone });
  await openFromMore('Reports');
  await pressButton(title);
}

beforeAll(async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  phone = await launchPhone();
  await runFreeModeSteps(phone);
  family = await runFamilyModeSteps(phone);
  await closePhone();
}, WEDDING_TIMEOUT_MS);

test('the dashboard shows the expected totals', async () => {
  await launchPhone({ phone });
  await findSyncButton('Up to date');

  expect(readShownAmounts(expected.DASHBOARD_TOTALS)).toEqual(expected.DASHBOARD_TOTALS);
});

describe.each(Object.entries(FIGURES_BY_REPORT))('the report "%s"', (title, expectedFigures) => {
  beforeEach(() => openReport(title));

  test('shows the expected totals', () => {
    expect(readShownAmounts(expectedFigures)).toEqual(expectedFigures);
  });

  test('prints the expected totals', async () => {
    const { html } = await shareOpenReport('PDF', phone.services.sharedPdfs);

    const text = html.replace(/(\s*<[^>]+>\s*)+/g, '|');
    for (const [label, paise] of Object.entries(expectedFigures))
      expect(text).toContain(`|${label}|${formatPaise(paise)}|`);
  });
});

test.each([
  ['Budget vs actual', 'By category', 'Spent so far', expected.SPEND_BY_CATEGORY],
  ['Budget vs actual', 'By event', 'Spent so far', expected.SPEND_BY_EVENT],
  ['Who paid', 'By person', 'Total put in', expected.SHARES],
  [
    'Who paid',
    'By person',
    'Repaid',
    mapValues(expected.SHARES, (paise, name) => paise - expected.CONTRIBUTIONS[name]),
  ],
])(
  'the workbook "%s" has the expected rows in sheet "%s", column "%s"',
  async (title, sheetName, columnName, expectedAmounts) => {
    await openReport(title);
    const { bytes } = await shareOpenReport('Excel', phone.services.sharedFiles);

    const [header, ...rows] = await readSheet(bytes.buffer, sheetName);
    const amounts = rows.map((row) => [row[0], Math.round(100 * row[header.indexOf(columnName)])]);
    expect(Object.fromEntries(amounts)).toMatchObject(expectedAmounts);
  },
);

test("the venue's statement is net of its refund", async () => {
  const paidPaise = expected.SPEND_BY_CATEGORY.Venue;
  const expectedFigures = {
    Paid: paidPaise,
    'Balance to pay': expected.VENUE_CONTRACT - paidPaise,
  };
  await openReport('Vendor statement');
  await pressButton('Rajmahal Lawns');

  expect(readShownAmounts(expectedFigures)).toEqual(expectedFigures);
});

describe('a second phone', () => {
  beforeEach(() => launchFamilyApp(family, family.editor));

  test('shows the expected totals', () => {
    expect(readShownAmounts(expected.DASHBOARD_TOTALS)).toEqual(expected.DASHBOARD_TOTALS);
  });

  test('has every envelope that was entered offline', async () => {
    await openFromMore('300 gifts');

    expect(
      screen.getByLabelText(`Cash gifts · 297 envelopes: ${formatPaise(expected.CASH_GIFTS)}`),
    ).toBeOnTheScreen();
  });

  test('opens the receipt that was attached in free mode', async () => {
    await pressTab('Money');
    await pressButton('Lehenga');
    await pressButton(/^Photo .*\.jpg$/);

    expect(await screen.findByRole('img', { name: /^Photo / })).toBeOnTheScreen();
  });
});

describe('the web client', () => {
  let browser;
  let server;
  let page;

  async function readPageAmounts(amountsByLabel) {
    const amounts = {};
    for (const label of Object.keys(amountsByLabel)) {
      const figure = page.getByLabel(new RegExp(`^${label}: ₹`)).filter({ visible: true });
      amounts[label] = parseLabelledPaise(await figure.getAttribute('aria-label'));
    }
    return amounts;
  }

  beforeAll(async () => {
    [browser, server] = await Promise.all([launchChromium(), serveWebClient()]);
    page = await browser.newPage(CONTEXT_OPTIONS);
    await page.goto(server.url);
    await signIn(page, family.editor.email);
    await waitForSync(page);
  });

  afterAll(async () => {
    await browser.close();
    await server.closeServer();
  });

  test('shows the expected totals', async () => {
    await showPath(page, '');

    expect(await readPageAmounts(expected.DASHBOARD_TOTALS)).toEqual(expected.DASHBOARD_TOTALS);
  });

  test.each(Object.entries(FIGURES_BY_REPORT))(
    'shows the expected totals in the report "%s"',
    async (title, expectedFigures) => {
      await showPath(page, 'reports');
      await page.getByRole('button', { name: title }).click();

      expect(await readPageAmounts(expectedFigures)).toEqual(expectedFigures);
    },
  );
});
