// The whole wedding before it moves to the cloud. Each step ends on the dashboard.

import { screen } from '@testing-library/react-native';
import { buildSamplePhoto } from '../../../dev/sampleFiles';
import { addDays, getToday } from '../../../src/domain/dates';
import { openFromMore } from '../../support/appFlows';
import { openDashboard } from '../../support/moneyFlows';
import {
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  selectDate,
  selectOption,
  typeText,
} from '../../support/phoneDriver';
import { fillFields, importFile } from './commonSteps';
import { buildVendorFile } from './spreadsheets';

async function createWedding() {
  await pressButton('Start on this device');
  await fillFields({ 'Total budget': '45 lakh', 'Wedding name': 'Riya & Kabir' });
  await pressControl('checkbox', 'Mehendi');
  await pressButton('Start planning');
}

async function buyShoppingItem() {
  await openFromMore('Shopping');
  await pressButton('Add list');
  await typeText('List name', 'Puja samagri');
  await selectOption('Category', 'Rituals');
  await pressButton('Save list');
  await pressButton('Add item');
  await typeText('Item', 'Puja thali');
  await pressButton('Save item');
  await pressControl('checkbox', 'Puja thali');
  await typeText('Total cost', '16000');
  await pressButton('Mark as bought');
  await openDashboard();
}

async function withdrawAndSpendCash() {
  await pressButton('Add cash entry');
  await typeText('Amount', '2L');
  await pressRadio('Papa');
  await pressButton('Save withdrawal');
  await pressButton('Add cash entry');
  await pressTab('Spend');
  await fillFields({ Amount: '12000.50', Note: 'Tempo' });
  await pressButton('Save spend');
}

async function addExpenseWithReceipt({ services }) {
  await pressButton('Add expense');
  await fillFields({ Amount: '125000.75', Description: 'Lehenga' });
  await pressRadio('Clothes');
  await pressRadio('Mummy');
  await selectOption('Event', 'Sangeet');
  services.queuePhoto(buildSamplePhoto());
  await pressButton('Photos');
  await screen.findByLabelText(/^Remove Photo/);
  await pressButton('Save expense');
}

// The payer defaults to Mummy, who paid last.
async function addVendorAndPayDue() {
  await pressTab('Vendors');
  await pressButton('Add vendor');
  await fillFields({ 'Vendor name': 'Drishti Studio', 'Contract amount': '3L' });
  await selectOption('Category', 'Photos');
  await pressButton('Save vendor');
  await pressButton('Add due');
  await typeText('Amount', '75000');
  await selectDate('Due date', addDays(getToday(), 3));
  await pressButton('Save due');
  await openDashboard();
  await pressButton('Pay ₹75,000 to Drishti Studio');
  await pressButton('Save payment');
}

async function buyGoldOnAccount() {
  await openFromMore('Gold');
  await pressButton('Add gold purchase');
  await fillFields({
    Item: 'Necklace',
    'Weight in grams': '38.255',
    'Rate per gram': '6500.50',
    'Making charges': '25000',
  });
  await pressControl('checkbox', 'GST 3%');
  await selectOption('Jeweller', 'Kanak Jewellers');
  await pressRadio('Part of their account');
  await pressButton('Save purchase');
  await openDashboard();
}

/** From first run on `phone`, enters the wedding, its 20 vendors and its first spending. */
export async function runFreeModeSteps(phone) {
  await createWedding();
  await buyShoppingItem();
  await importFile(phone, 'Vendors', buildVendorFile());
  await withdrawAndSpendCash();
  await addExpenseWithReceipt(phone);
  await buyGoldOnAccount();
  await addVendorAndPayDue();
}
