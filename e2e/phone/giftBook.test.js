// The gift book and its reception queue, through the rendered app.

import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { addDays } from '../../src/domain/dates';
import { launchAndOpen, trashOpenRecord } from '../support/appFlows';
import { changeAppState } from '../support/appState';
import { pressButtonTwice, readDashboardTotal } from '../support/moneyFlows';
import {
  launchApp,
  pressButton,
  pressRadio,
  pressTab,
  selectOption,
  setSwitch,
  typeText,
} from '../support/phoneDriver';
import { readStoredWedding } from '../support/storedWeddings';

const DAY_MS = 24 * 60 * 60 * 1000;
const LARGE_CASH_NOTICE = /Income-tax law restricts cash receipts/;

function buildGiftBook() {
  const builder = createWeddingBuilder();
  const event_id = builder.createRecord('event', { name: 'Reception' }).id;
  builder.createRecord('gift', { guest: 'Kavita Joshi', amount_paise: 2_100_00, event_id });
  builder.createRecord('gift', {
    guest: 'Imran Qureshi',
    amount_paise: 11_000_00,
    is_added_to_cash: true,
  });
  builder.createRecord('gift', { guest: 'लक्ष्मी बुआ', type: 'gold', event_id });
  return builder;
}

async function openQueue(builder = createWeddingBuilder()) {
  const services = await launchApp({ builder });
  await pressButton('Add gift');
  return services;
}

async function saveCashGift(guest, amountChip) {
  await typeText('Guest', guest);
  await pressRadio(amountChip);
  await pressButton('Save and next');
}

describe('the queue', () => {
  test('keeps the event from one gift to the next', async () => {
    await openQueue(buildGiftBook());
    await selectOption('Event', 'Reception');
    await saveCashGift('Suresh Agarwal', '₹5,100');
    await saveCashGift('Anita Rao', '₹1,100');

    expect(screen.getByLabelText('Cash gifts · 3 envelopes: ₹8,300')).toBeOnTheScreen();
  });

  test('clears and refocuses the name after every save', async () => {
    await openQueue();
    await saveCashGift('Suresh Agarwal', '₹5,100');
    TextInput.prototype.focus.mockClear();
    await saveCashGift('Anita Rao', '₹1,100');

    const [focusedInput] = TextInput.prototype.focus.mock.contexts;
    expect(focusedInput.props).toMatchObject({ 'aria-label': 'Guest', value: '' });
  });

  test("starts with today's event", async () => {
    const builder = createWeddingBuilder();
    builder.createRecord('event', { name: 'Sangeet', date: builder.today });
    await openQueue(builder);

    expect(screen.getByRole('button', { name: 'Event: Sangeet' })).toBeOnTheScreen();
  });

  test('dates the first gift after midnight with the new day', async () => {
    const builder = createWeddingBuilder();
    const services = await openQueue(builder);
    const readRealTime = Date.now;
    const clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => readRealTime() + DAY_MS);
    await changeAppState('background', 'active');
    await saveCashGift('Anita Rao', '₹501').finally(() => clockSpy.mockRestore());

    const { records } = await readStoredWedding(services);
    expect(records.find(({ guest }) => guest === 'Anita Rao').date).toBe(addDays(builder.today, 1));
  });

  test("shows an item's description as the note once the gift is changed to cash", async () => {
    await openQueue();
    await pressTab('Item');
    await typeText('What they gave', 'Dinner set');

    await pressTab('Cash');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dinner set');
  });

  test('saves one gift on a double tap', async () => {
    await openQueue();
    await typeText('Guest', 'Anita Rao');
    await pressRadio('₹501');
    await pressButtonTwice('Save and next');

    expect(screen.getByLabelText('Cash gifts · 1 envelope: ₹501')).toBeOnTheScreen();
  });

  test('keeps the guest when the save fails', async () => {
    const services = await openQueue();
    services.keyValueStorage.writeError = new Error('ENOSPC');
    await saveCashGift('Anita Rao', '₹501');

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Guest')).toHaveDisplayValue('Anita Rao');
  });

  test('hints that a guest is already entered, and still saves', async () => {
    await openQueue(buildGiftBook());
    await typeText('Guest', 'kavita joshi');
    expect(screen.getByText('This guest is already in the book')).toBeOnTheScreen();

    await saveCashGift('kavita joshi', '₹501');
    expect(screen.getByRole('button', { name: 'All 4' })).toBeOnTheScreen();
  });

  test("notes when one guest's cash reaches ₹2,00,000", async () => {
    await openQueue(buildGiftBook());
    await typeText('Guest', 'Imran Qureshi');
    await typeText('Amount', '188999');
    expect(screen.queryByText(LARGE_CASH_NOTICE)).toBeNull();

    await typeText('Amount', '189000');
    expect(screen.getByText(LARGE_CASH_NOTICE)).toBeOnTheScreen();
  });

  test('takes a gold gift into the book but not into the cash total', async () => {
    await openQueue();
    await pressTab('Gold');
    await typeText('Guest', 'Nani');
    await typeText('Worth, if known', '35000');
    await typeText('What they gave', 'Earrings');
    await pressButton('Save and next');
    await pressButton('All 1');

    expect(await screen.findByText('1 gold gift · 0 items')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cash gifts · 0 envelopes: ₹0')).toBeOnTheScreen();
  });

  test('adds to cash in hand only while its switch is on', async () => {
    await openQueue();
    await saveCashGift('Nani', '₹21,000');
    await setSwitch('Add to cash in hand', true);
    await saveCashGift('Suresh Agarwal', '₹5,100');
    await saveCashGift('Anita Rao', '₹1,100');
    await pressButton('Close');

    expect(await readDashboardTotal('Cash in hand')).toBe('₹6,200');
    expect(await readDashboardTotal('Spent')).toBe('₹0');
  });
});

describe('the book', () => {
  beforeEach(() => launchAndOpen(buildGiftBook(), 'Gift book'));

  test('keeps its search when "All" returns to it from the queue', async () => {
    await typeText('Search 3 gifts', 'Kavita');
    await pressButton('Add gift');

    await pressButton('All 3');

    expect(screen.getByLabelText('Search 3 gifts')).toHaveDisplayValue('Kavita');
  });

  test('totals the gifts of the chosen event', async () => {
    await selectOption('Event', 'Reception');

    expect(await screen.findByLabelText('Cash gifts · 1 envelope: ₹2,100')).toBeOnTheScreen();
  });

  test('finds a guest in Devanagari', async () => {
    await typeText('Search 3 gifts', 'लक्ष्मी');

    expect(screen.getByText('लक्ष्मी बुआ')).toBeOnTheScreen();
    expect(screen.queryByText('Kavita Joshi')).toBeNull();
  });

  test('offers to clear filters that match nothing', async () => {
    await selectOption('Type', 'Item');
    await pressButton('Clear filters');

    expect(screen.getByLabelText('Cash gifts · 2 envelopes: ₹13,100')).toBeOnTheScreen();
  });

  test('carries an edited amount into cash in hand', async () => {
    await pressButton('Imran Qureshi');
    await pressButton('Edit');
    await pressRadio('₹1,100');
    await pressButton('Save gift');

    expect(await readDashboardTotal('Cash in hand')).toBe('₹1,100');
  });

  test('says what trashing a gift does to cash in hand', async () => {
    await pressButton('Imran Qureshi');
    await pressButton('Move to trash');

    expect(screen.getByText(/cash in hand goes down by ₹11,000/)).toBeOnTheScreen();
  });
});

test('the event filter still names its event after that event is trashed', async () => {
  await launchAndOpen(buildGiftBook(), 'Gift book');
  await selectOption('Event', 'Reception');
  await pressButton(/Kavita/);
  await pressButton('Event: Reception');
  await trashOpenRecord();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Event: Reception' })).toBeOnTheScreen();
  expect(screen.getByText('Kavita Joshi')).toBeOnTheScreen();
});
