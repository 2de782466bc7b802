// The sample wedding's vendors, dues and payments.

import {
  buildCreateStep,
  buildTrashStep,
  buildUpdateStep,
  createNamedRecord,
  getDateOfDay,
} from './steps';

// Day signed, name, category, contract in rupees.
export const VENDORS = [
  [-97, 'Rajmahal Lawns', 'Venue', 7_00_000],
  [-96, 'Annapurna Caterers', 'Catering', 8_50_000],
  [-75, 'Kanak Jewellers', 'Jewellery', 0],
  [-70, 'Phoolwala Decorators', 'Decor', 3_80_000],
  [-66, 'Rangoli Bridal House', 'Clothes', 1_85_000],
  [-58, 'Raja Band', 'Music', 45_000],
  [-50, 'Shubh Yatra Buses', 'Travel', 45_000],
  [-48, 'Royal Tent House', 'Decor', 0],
  [-40, 'Roop Bridal Makeup', 'Makeup', 65_000],
  [-34, 'Mangal Card Printers', 'Other', 28_000],
  [-28, 'Pandit Shastri ji', 'Rituals', 21_000],
  [-22, 'Hotel Amber Palace', 'Travel', 50_000],
  [-15, 'Heena Mehendi Art', 'Makeup', 18_000],
  [-9, 'Drishti Studio', 'Photos', 2_50_000],
];

// Vendor, label, rupees, due day.
const DUES = [
  ['Rajmahal Lawns', 'Booking advance', 1_50_000, -97],
  ['Rajmahal Lawns', 'Second instalment', 2_00_000, -2],
  ['Rajmahal Lawns', 'Final payment', 3_50_000, 24],
  ['Annapurna Caterers', 'Booking advance', 2_00_000, -96],
  ['Annapurna Caterers', 'Second instalment', 4_00_000, 4],
  ['Annapurna Caterers', 'After the reception', 3_00_000, 39],
  ['Phoolwala Decorators', 'Booking advance', 50_000, -70],
  ['Phoolwala Decorators', 'Flowers and mandap', 1_00_000, -3],
  ['Phoolwala Decorators', 'Final payment', 2_30_000, 38],
  ['Raja Band', 'Booking advance', 10_000, -58],
  ['Raja Band', 'On the baraat night', 35_000, 37],
  ['Shubh Yatra Buses', 'Full fare', 45_000, -45],
  ['Roop Bridal Makeup', 'Booking advance', 15_000, -40],
  ['Roop Bridal Makeup', 'After the trial', 50_000, 14],
  ['Pandit Shastri ji', 'Dakshina', 21_000, 37],
  ['Heena Mehendi Art', 'On the day', 18_000, 34],
  ['Drishti Studio', 'Booking advance', 50_000, 0],
  ['Drishti Studio', 'Before the wedding', 1_00_000, 21],
  ['Drishti Studio', 'On album delivery', 1_00_000, 80],
];

// Day, vendor, due label, rupees, mode, payer, event, reference.
const PAYMENTS = [
  [-97, 'Rajmahal Lawns', 'Booking advance', 1_50_000, 'cheque', 'Papa', 'Wedding', '004498'],
  [-96, 'Annapurna Caterers', 'Booking advance', 2_00_000, 'bank', 'Papa', 'Wedding', 'NEFT 7731'],
  [-75, 'Kanak Jewellers', 'Booking advance', 1_00_000, 'bank', 'Mummy', 'Wedding', null],
  [-70, 'Phoolwala Decorators', 'Booking advance', 50_000, 'upi', 'Rohan', 'Sangeet', null],
  [-66, 'Rangoli Bridal House', 'Booking advance', 60_000, 'card', 'Mummy', 'Wedding', null],
  [-58, 'Raja Band', 'Booking advance', 10_000, 'cash', 'Chachaji', 'Wedding', null],
  [-45, 'Shubh Yatra Buses', 'Full fare', 45_000, 'upi', 'Chachaji', 'Wedding', '3310 5527'],
  [-40, 'Roop Bridal Makeup', 'Booking advance', 15_000, 'upi', 'Mummy', 'Wedding', null],
  [-34, 'Mangal Card Printers', null, 28_000, 'upi', 'Rohan', null, '3862 0914'],
  [-22, 'Hotel Amber Palace', null, 60_000, 'card', 'Papa', 'Reception', null],
  [-6, 'Phoolwala Decorators', 'Flowers and mandap', 25_000, 'upi', 'Mummy', 'Sagai', null],
  [-6, 'Annapurna Caterers', 'Second instalment', 1_00_000, 'bank', 'Papa', 'Sagai', 'NEFT 9042'],
  [-2, 'Rajmahal Lawns', 'Second instalment', 2_00_000, 'cheque', 'Papa', 'Wedding', '004512'],
  [-2, 'Raja Band', null, 10_000, 'cash', 'Chachaji', 'Wedding', null],
  [0, 'Drishti Studio', 'Booking advance', 50_000, 'upi', 'Papa', null, '4021 8876'],
];

function listVendorRecords(builder, entity, vendorName) {
  return builder.records.findRecords(
    entity,
    'vendor_id',
    builder.findByName('vendor', vendorName).id,
  );
}

function buildVendorStep([day, name, category, contractRupees], index) {
  function applyStep(builder) {
    const vendor = createNamedRecord(builder, 'vendor', {
      name,
      category,
      contract_amount_paise: contractRupees * 100,
      contract_date: contractRupees > 0 ? builder.today : null,
      phone: `00000 ${String(index + 1).padStart(5, '0')}`,
      upi_id: `${name.split(' ')[0].toLowerCase()}@example`,
    });
    for (const [, label, rupees, dueDay] of DUES.filter(([vendorName]) => vendorName === name)) {
      const due_date = getDateOfDay(builder, day, dueDay);
      builder.createRecord('due', {
        vendor_id: vendor.id,
        label,
        amount_paise: rupees * 100,
        due_date,
      });
    }
  }
  return { day, applyStep };
}

function buildPaymentStep([day, vendor, dueLabel, rupees, mode, payer, event, reference]) {
  function applyStep(builder) {
    const due = listVendorRecords(builder, 'due', vendor).find(({ label }) => label === dueLabel);
    createNamedRecord(builder, 'payment', {
      vendor,
      due_id: due?.id,
      amount_paise: rupees * 100,
      is_advance: dueLabel === 'Booking advance',
      mode,
      payer,
      event,
      reference,
    });
  }
  return { day, applyStep };
}

function refundHotelRooms(builder) {
  const [payment] = listVendorRecords(builder, 'payment', 'Hotel Amber Palace');
  builder.refundPayment(payment, { amount_paise: 10_000_00, reason: 'Two rooms cancelled' });
}

function reverseBandPayment(builder) {
  builder.reverseEntry(listVendorRecords(builder, 'payment', 'Raja Band').at(-1), 'Entered twice');
}

export const VENDOR_STEPS = [
  { day: 0, applyStep: reverseBandPayment },
  ...VENDORS.map(buildVendorStep),
  ...PAYMENTS.map(buildPaymentStep),
  buildUpdateStep(-42, 'vendor', 'Annapurna Caterers', {
    contract_amount_paise: 9_00_000_00,
    contact_note: 'Ask for Gupta ji',
    notes: '650 plates, with a live chaat counter',
  }),
  buildTrashStep(-31, 'vendor', 'Royal Tent House'),
  buildCreateStep(-18, 'expense', {
    description: 'Bridal lehenga',
    amount_paise: 1_85_000_00,
    category: 'Clothes',
    vendor: 'Rangoli Bridal House',
    is_on_account: true,
    mode: 'card',
    payer: 'Papa',
    event: 'Wedding',
  }),
  { day: -11, applyStep: refundHotelRooms },
];
