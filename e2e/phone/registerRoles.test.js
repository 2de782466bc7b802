// What a Viewer sees in the registers and under People.

import { screen } from '@testing-library/react-native';
import { buildSharedWedding } from '../../src/domain/__tests__/support/sharedWedding';
import { launchAsMember } from '../support/appFlows';
import { pressButton, pressTab } from '../support/phoneDriver';

const EDIT_BUTTON_NAME = /^(Add\b|Edit|Move to trash|Record|Mark as bought|Correct entry)/;

function listEditControls() {
  return [
    ...screen.queryAllByRole('button', { name: EDIT_BUTTON_NAME }),
    ...screen.queryAllByRole('checkbox'),
  ];
}

beforeEach(async () => {
  const builder = buildSharedWedding();
  for (const entity of ['gold_purchase', 'shopping_item', 'gift', 'reimbursement'])
    builder.createRecord(entity);
  await launchAsMember(builder, { role: 'viewer' });
});

test.each([
  [['Gold', 'Necklace']],
  [['Shopping', 'Trousseau', 'Saree']],
  [['Gift book', 'Verma family']],
])('a Viewer opens %j and sees no control that edits', async (buttonNames) => {
  await pressTab('More');
  for (const name of buttonNames) {
    await pressButton(name);
    expect(listEditControls()).toHaveLength(0);
  }
});

test('a Viewer sees the proposed transfers, but cannot record or reverse one', async () => {
  await pressTab('Money');
  await pressTab('People');
  expect(screen.getByText('Chachaji pays Mamaji')).toBeOnTheScreen();
  expect(listEditControls()).toHaveLength(0);

  await pressButton('Rohan → Papa');
  expect(listEditControls()).toHaveLength(0);
});
