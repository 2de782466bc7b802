// Choosing Hindi, and the text that follows the choice, through the rendered app.

import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { addDays } from '../../src/domain/dates';
import { launchAndOpen } from '../support/appFlows';
import {
  launchApp,
  pressButton,
  pressRadio,
  pressTab,
  restartApp,
  selectDate,
  selectOption,
  typeText,
} from '../support/phoneDriver';
import { readStoredWedding } from '../support/storedWeddings';

const START_LABELS = { en: 'Start on this device', hi: 'इसी फ़ोन पर शुरू करें' };

function launchInLanguage(deviceLanguage, builder) {
  const services = { ...createFakeServices(), getDeviceLanguage: () => deviceLanguage };
  return launchApp({ builder, services });
}

async function selectHindiInSettings(builder = createWeddingBuilder()) {
  const services = await launchAndOpen(builder, 'Settings');
  await selectOption('Language', 'हिन्दी');
  return services;
}

describe('the language', () => {
  test.each([
    ['hi', 'hi'],
    ['ta', 'en'],
  ])('of a device set to "%s" is "%s"', async (deviceLanguage, expectedLanguage) => {
    await launchInLanguage(deviceLanguage);

    expect(await screen.findByText(START_LABELS[expectedLanguage])).toBeOnTheScreen();
  });

  test.each([
    ['en', 'हिन्दी', 'hi'],
    ['hi', 'English', 'en'],
  ])(
    'chosen on first run overrides the device\'s "%s" after a restart',
    async (deviceLanguage, buttonName, expectedLanguage) => {
      const services = await launchInLanguage(deviceLanguage);
      await pressButton(buttonName);
      await restartApp(services);

      expect(await screen.findByText(START_LABELS[expectedLanguage])).toBeOnTheScreen();
    },
  );

  test('chosen in Settings applies to a screen that is already mounted', async () => {
    await selectHindiInSettings();
    await pressButton('वापस');
    await pressTab('होम');

    expect(await screen.findByLabelText('खर्च हुआ: ₹0')).toBeOnTheScreen();
  });

  test('chosen in Settings is kept after a restart', async () => {
    await restartApp(await selectHindiInSettings());

    expect(await screen.findByRole('tab', { name: 'होम' })).toBeOnTheScreen();
  });

  test("can follow the device's again", async () => {
    await selectHindiInSettings();
    await selectOption('भाषा', 'डिवाइस जैसी');

    expect(await screen.findByLabelText('Language: Same as device')).toBeOnTheScreen();
  });
});

test('a wedding created in Hindi has Hindi category names', async () => {
  await launchInLanguage('hi');
  await pressButton(START_LABELS.hi);
  await typeText('कुल बजट', '20 लाख');
  await typeText('शादी का नाम', 'मीरा और अर्जुन');
  await pressButton('तैयारी शुरू करें');

  expect(await screen.findByLabelText('खान-पान: ₹4,40,000 में से ₹0 खर्च')).toBeOnTheScreen();
});

describe('the expense form in Hindi', () => {
  let builder;
  let services;

  async function saveExpense() {
    await typeText('रकम', '५१००');
    await pressRadio('Clothes');
    await pressButton('खर्च सेव करें');
  }

  beforeEach(async () => {
    builder = createWeddingBuilder();
    services = await launchInLanguage('hi', builder);
    await pressButton('खर्च जोड़ें');
  });

  test('translates a validation error', async () => {
    await pressButton('खर्च सेव करें');

    expect(screen.getByText('रकम लिखें')).toBeOnTheScreen();
  });

  test('translates a storage error', async () => {
    services.keyValueStorage.writeError = new Error('ENOSPC');
    await saveExpense();

    expect(screen.getByText(/^सेव नहीं हुआ: शायद इस डिवाइस में जगह नहीं है/)).toBeOnTheScreen();
  });

  test('spells out the amount', async () => {
    await typeText('रकम', '150000');

    expect(screen.getByText(/^एक लाख पचास हज़ार रुप(ये|ए)$/)).toBeOnTheScreen();
  });

  test('formats a date with the Hindi month and ASCII digits', async () => {
    await selectDate('तारीख', '2025-03-15');

    expect(screen.getByLabelText(/^तारीख: .*15 मार्च 2025$/)).toBeOnTheScreen();
  });

  test("stores today's date and the amount in ASCII digits", async () => {
    await saveExpense();

    const { records } = await readStoredWedding(services);
    expect(records.find(({ entity }) => entity === 'expense')).toMatchObject({
      amount_paise: 5_100_00,
      date: expect.stringMatching(/^[0-9]{4}-[0-9]{2}-[0-9]{2}$/),
    });
  });
});

test('a deadline chosen on the Hindi calendar is stored in ASCII digits', async () => {
  const services = await launchInLanguage('hi', createWeddingBuilder());
  await pressTab('तैयारी');
  await pressButton('अगला महीना');
  await pressButton(/ का काम$/);
  await typeText('क्या करना है', 'कार्ड छपवाना');
  await pressButton('काम सेव करें');

  const { records } = await readStoredWedding(services);
  expect(records.find(({ entity }) => entity === 'task').deadline).toMatch(
    /^[0-9]{4}-[0-9]{2}-01$/,
  );
});

test('choosing Hindi reschedules the reminders with Hindi text', async () => {
  const builder = createWeddingBuilder();
  builder.createRecord('due', { due_date: addDays(builder.today, 10) });

  const { reminders } = await selectHindiInSettings(builder);

  expect(reminders.scheduled).toMatchObject([{ title: 'Sharma Caterers को ₹10,000 चुकाएँ' }]);
});

test('the PDF of a wedding entered in Hindi has no Latin text', async () => {
  const builder = createWeddingBuilder({ name: 'मीरा और अर्जुन' });
  builder.reverseEntry(builder.createRecord('cash_entry', { note: 'बैंक से' }), 'गलती से');
  const { sharedPdfs } = await launchInLanguage('hi', builder);
  await pressTab('और');
  await pressButton('रिपोर्ट');
  await pressButton('नकद की बही');
  await pressButton('PDF भेजें');
  await waitFor(() => expect(sharedPdfs).toHaveLength(1));

  const text = sharedPdfs[0].html.replace(/<style>.*<\/style>|<[^>]+>|&\w+;/gs, ' ');
  expect(text).toMatch(/नकद की बही.*हाथ में नकद.*रद्द/s);
  expect(text.match(/[a-z]+/gi)).toBeNull();
});
