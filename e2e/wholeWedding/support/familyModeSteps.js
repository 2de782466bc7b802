// The whole wedding from its move to the cloud. Each step ends on the dashboard.

import { screen } from '@testing-library/react-native';
import { callAs } from '../../../dev/emulators/server';
import { openFromMore } from '../../support/appFlows';
import { openDashboard, reverseOpenEntry } from '../../support/moneyFlows';
import {
  pressButton,
  pressRadio,
  pressTab,
  selectOption,
  setSwitch,
  typeText,
  waitUntilGone,
} from '../../support/phoneDriver';
import { shareOpenReport } from '../../support/reportFlows';
import { createAccount, createEmail } from '../../family/support/accounts';
import { findSyncButton, restartPhone, signInByCode } from '../../family/support/familyApp';
import { startDevice } from '../../family/support/TestDevice';
import { expirePlan } from '../../family/support/workspaces';
import { fillFields, importFile } from './commonSteps';
import { buildGiftFile } from './spreadsheets';

async function moveToCloud() {
  await openFromMore('Workspace and plan');
  await pressButton('Sign in to start');
  await signInByCode(createEmail());
  await pressButton('Buy one year');
  await pressButton('Move this wedding to the cloud');
  await typeText('Your name', 'Rohan');
  await pressButton('Continue');
  await pressButton('Move now');
  await screen.findByText('This wedding is in the cloud');
}

async function invitePapa() {
  const editor = await createAccount();
  await pressButton('Invite family');
  await typeText('E-mail address', editor.email);
  await pressRadio('Papa');
  await pressButton('Send invitation');
  await findSyncButton('Up to date');
  const [{ workspace_id }] = (await callAs(editor, 'listMemberships', {})).invitations;
  await callAs(editor, 'acceptInvitation', { workspace_id });
  return { workspaceId: workspace_id, editor };
}

async function enterGifts(phone) {
  await importFile(phone, 'Gifts', buildGiftFile());
  await pressButton('Add gift');
  await setSwitch('Add to cash in hand', true);
  for (const [guest, amountChip] of Object.entries({ Mamaji: '₹51,000', Buaji: '₹21,000' })) {
    await typeText('Guest', guest);
    await pressRadio(amountChip);
    await pressButton('Save and next');
  }
  await pressButton('Close');
}

async function paySelfFundedAdvance() {
  await pressButton('Record payment');
  await selectOption('Vendor', 'Raja Band');
  await typeText('Amount', '20000');
  await pressRadio('Cash');
  await setSwitch('This is an advance', true);
  await selectOption('Event', 'Wedding');
  await pressRadio('Chachaji');
  await setSwitch('From own pocket', true);
  await pressButton('Save payment');
}

async function createPapasEntries(device) {
  const findId = (entity, name) => device.workspace.records.findRecords(entity, 'name', name)[0].id;
  const payer_id = findId('person', 'Papa');
  const fare = { payer_id, category_id: findId('category', 'Travel'), amount_paise: 4_200_00 };
  await device.createRecord('expense', { ...fare, description: 'Taxi' });
  await device.createRecord('expense', { ...fare, description: 'Airport cab' });
  await device.createRecord('payment', {
    payer_id,
    vendor_id: findId('vendor', 'Raja Band'),
    amount_paise: 20_000_00,
    is_advance: true,
  });
  await device.waitForSyncState('synced');
}

async function reverseDuplicateAdvance() {
  await screen.findByText('Was this advance entered twice?');
  await pressButton('Reverse one');
  await pressButton(/^₹20,000 · Papa paid/);
  await pressButton('Reverse entry');
}

async function openSearchResult(query, title = query) {
  await pressButton('Search');
  await typeText('Name, note, reference or amount', query);
  await pressButton(title);
}

async function correctMistypedPayment() {
  await pressButton('Pay Annapurna Caterers');
  await fillFields({ Amount: '50000', Reference: 'UTR4471' });
  await pressRadio('Bank');
  await pressRadio('Papa');
  await pressButton('Save payment');
  await openSearchResult('UTR4471', 'Annapurna Caterers');
  await reverseOpenEntry('A zero is missing');
  await pressButton('Add the right entry');
  await typeText('Amount', '500000');
  await pressButton('Save payment');
  await openDashboard();
}

async function correctExpenses() {
  await openSearchResult('Tempo');
  await pressButton('Edit');
  await typeText('Amount', '11000.50');
  await pressButton('Save expense');
  await openDashboard();
  await openSearchResult('Airport cab');
  await pressButton('Move to trash');
  await pressButton('Move to trash');
  await openDashboard();
}

async function recordCashRefund() {
  await openSearchResult('Rajmahal 150000', 'Rajmahal Lawns');
  await pressButton('Record refund');
  await typeText('Amount returned', '30000');
  await pressRadio('Cash');
  await pressRadio('Security deposit');
  await setSwitch('Lower the contract to match', true);
  await pressButton('Save refund');
  await openDashboard();
}

// The deposit defaults to Papa, who paid last.
async function settleUp() {
  await pressButton('Add cash entry');
  await pressTab('Deposit');
  await typeText('Amount', '50000');
  await pressButton('Save deposit');
  await pressTab('Money');
  await pressTab('People');
  await pressButton('Set shares');
  await fillFields({ 'Share of Papa': '2', 'Share of Mummy': '1' });
  await pressButton('Save shares');
  await screen.findAllByLabelText(/^Record: /);
  while (!screen.queryByText('Everyone is settled')) {
    await pressButton(screen.getAllByLabelText(/^Record: /)[0].props.accessibilityLabel);
    await pressButton('Save repayment');
    await screen.findByText('To settle up');
  }
  await pressTab('Home');
}

// The refused expense stays in its form while the plan is renewed.
async function lapseAndRenew({ services }, { workspaceId }) {
  await findSyncButton('Up to date');
  await expirePlan(workspaceId);
  await screen.findByText(/^Read-only since /);
  await openFromMore('Reports');
  await pressButton('Full ledger');
  await shareOpenReport('PDF', services.sharedPdfs);
  await openDashboard();

  await pressButton('Add expense');
  await fillFields({ Amount: '7000', Description: 'Tailor' });
  await pressRadio('Clothes');
  await selectOption('Mode', 'Cash');
  await pressButton('Save expense');
  await screen.findByText(/^Not saved: the family plan has ended/);
  await pressButton('Renew');
  await pressButton('Renew one year');
  await waitUntilGone(/^Read-only since /);
  await pressButton('Back');
  await pressButton('Save expense');
}

/** Runs the rest of the wedding on `phone`. Resolves to `{ workspaceId, editor }` once it is synced. */
export async function runFamilyModeSteps(phone) {
  await moveToCloud();
  const family = await invitePapa();
  const papasDevice = await startDevice(family, family.editor);

  await phone.network.setOnline(false);
  await paySelfFundedAdvance();
  await enterGifts(phone);
  await createPapasEntries(papasDevice);
  await papasDevice.killApp();
  await restartPhone(phone);
  await phone.network.setOnline(true);

  await reverseDuplicateAdvance();
  await correctMistypedPayment();
  await correctExpenses();
  await recordCashRefund();
  await settleUp();
  await lapseAndRenew(phone, family);
  await findSyncButton('Up to date');
  return family;
}
