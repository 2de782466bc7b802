// Another phone changes a record while its form is open in the rendered app.

import { waitFor } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { openFromMore } from '../support/appFlows';
import { pressButton, pressTab, runAndSettle, typeText } from '../support/phoneDriver';
import { launchFamilyApp } from './support/familyApp';
import { startDevice } from './support/TestDevice';
import { createFamily, readRecords } from './support/workspaces';

let wedding, family, phone, otherDevice;
beforeEach(() => {
  wedding = createWeddingBuilder();
});

async function startTwoPhones() {
  family = await createFamily({ wedding, roles: ['editor'] });
  otherDevice = await startDevice(family, family.admin);
  phone = await launchFamilyApp(family, family.editor);
}

// Resolves once the rendered phone has stored the other phone's update.
async function receiveUpdate(record, values) {
  const setItem = jest.spyOn(phone.services.keyValueStorage, 'setItem');
  await otherDevice.updateRecord(record, values);
  await waitFor(() =>
    expect(setItem).toHaveBeenCalledWith(expect.any(String), expect.stringContaining(record.id)),
  );
  await runAndSettle(() => {});
}

async function listStoredExpenses() {
  return (await readRecords(family.workspaceId)).listActive('expense');
}

function createBill(entity, values) {
  const vendor_id = wedding.createRecord('vendor').id;
  return wedding.createRecord(entity, { ...values, vendor_id, is_on_account: true });
}

test("the expense form keeps a bill's new amount", async () => {
  const bill = createBill('expense', { description: 'Stag', amount_paise: 50_000_00 });
  await startTwoPhones();
  await pressTab('Money');
  await pressTab('Expenses');
  await pressButton('Stag');
  await pressButton('Edit');
  await receiveUpdate(bill, { amount_paise: 40_000_00 });

  await typeText('Description', 'Stage');
  await pressButton('Save expense');

  const expected = [{ description: 'Stage', amount_paise: 40_000_00 }];
  await waitFor(async () => expect(await listStoredExpenses()).toMatchObject(expected));
});

test("the item form keeps an item's purchase", async () => {
  const item = wedding.createRecord('shopping_item', { name: 'Suits' });
  await startTwoPhones();
  await openFromMore('Shopping');
  await pressButton('Trousseau');
  await pressButton('Suits');
  await pressButton('Edit');
  await receiveUpdate(item, { bought: true, actual_paise: 16_000_00 });

  await typeText('Item', 'Silk suits');
  await pressButton('Save item');

  const expected = [{ description: 'Silk suits', amount_paise: 16_000_00 }];
  await waitFor(async () => expect(await listStoredExpenses()).toMatchObject(expected));
});

test("the vendor form keeps a vendor's new contract", async () => {
  const vendor = wedding.createRecord('vendor', { name: 'Raja', contract_amount_paise: 80_000_00 });
  await startTwoPhones();
  await pressTab('Vendors');
  await pressButton('Raja');
  await pressButton('Edit');
  await receiveUpdate(vendor, { contract_amount_paise: 70_000_00 });

  await typeText('Vendor name', 'Raja Band');
  await pressButton('Save vendor');

  const expected = [{ name: 'Raja Band', contract_amount_paise: 70_000_00 }];
  await waitFor(async () =>
    expect((await readRecords(family.workspaceId)).listActive('vendor')).toMatchObject(expected),
  );
});

test('the purchase form buys an item again after it is unticked', async () => {
  const item = wedding.createRecord('shopping_item', {
    name: 'Suits',
    bought: true,
    actual_paise: 16_000_00,
  });
  await startTwoPhones();
  await openFromMore('Shopping');
  await pressButton('Trousseau');
  await pressButton('Suits');
  await pressButton('Change cost');
  await receiveUpdate(item, { bought: false });

  await pressButton('Mark as bought');

  const expected = [{ amount_paise: 16_000_00 }];
  await waitFor(async () => expect(await listStoredExpenses()).toMatchObject(expected));
});
