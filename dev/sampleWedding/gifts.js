// The sample wedding's gift book.

import { createSeededRandom } from '../seededRandom';
import { buildCreateStep } from './steps';

const GIFTS_PER_DAY = 20;
const RELATIONS = ['Mama', 'Mausi', 'Bua', 'Tauji', 'Cousin', 'Neighbour', 'Family friend', null];
const ENVELOPE_RUPEES = [501, 1_100, 1_100, 2_100, 2_100, 2_100, 5_100, 5_100, 11_000];
const DESCRIPTIONS_BY_TYPE = {
  gold: ['Gold coin, 2 g', 'Gold earrings', 'Gold chain, 8 g'],
  item: ['Dinner set', 'Silver bowl', 'Silk saree', 'Wall clock', 'चाँदी की थाली'],
};

function combineNames(givenNames, surnames) {
  return givenNames.flatMap((_, offset) =>
    surnames.map(
      (surname, index) => `${givenNames[(index + offset) % givenNames.length]} ${surname}`,
    ),
  );
}

export const GUEST_NAMES = [
  ...combineNames(['रमेश', 'सुनीता', 'गोपाल', 'कमला'], ['शर्मा', 'गुप्ता', 'तिवारी', 'यादव', 'मिश्रा']),
  ...combineNames(
    'Suresh Anita Vikram Pooja Harpreet Deepak Neha Rajesh Shalini Manoj'.split(' '),
    'Agarwal Verma Mehta Kapoor Iyer Singh Bansal Saxena Nair Chopra Jain Das Rao Bhatia'.split(
      ' ',
    ),
  ),
];

/** Returns the relation, type, and amount or description of a random gift; most are cash. */
export function pickGiftValues({ pickInteger, pickItem }) {
  const relation = pickItem(RELATIONS);
  if (pickInteger(1, 8) > 1)
    return { relation, type: 'cash', amount_paise: pickItem(ENVELOPE_RUPEES) * 100 };
  const type = pickItem(['gold', 'item', 'item']);
  return { relation, type, description: pickItem(DESCRIPTIONS_BY_TYPE[type]) };
}

const LATEST_GIFTS = [
  { guest: 'Imran Qureshi', relation: 'Papa’s colleague', amount_paise: 11_000_00 },
  { guest: 'लक्ष्मी बुआ', relation: 'Bua', type: 'gold', description: 'Gold coin, 5 g' },
  { guest: 'Kavita Joshi', relation: 'Neighbour', amount_paise: 2_100_00 },
];

const random = createSeededRandom(1);

export const GIFT_STEPS = [
  ...GUEST_NAMES.map((guest, index) =>
    buildCreateStep(Math.floor((index - GUEST_NAMES.length) / GIFTS_PER_DAY) - 2, 'gift', {
      guest,
      event: random.pickItem(['Sagai', 'Wedding', 'Reception']),
      ...pickGiftValues(random),
    }),
  ),
  ...LATEST_GIFTS.map((gift) => buildCreateStep(-1, 'gift', { ...gift, event: 'Reception' })),
];
