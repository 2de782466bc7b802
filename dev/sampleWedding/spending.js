// The sample wedding's expenses, cash movements and reimbursement.

import { buildCreateStep, buildTrashStep, buildUpdateStep } from './steps';

// Day, description, rupees, category, mode, payer, event.
export const EXPENSES = [
  [-94, 'Kundli matching and muhurat', 2_100, 'Rituals', 'upi', 'Papa', null],
  [-88, 'Taxi for venue visits', 3_400, 'Travel', 'upi', 'Rohan', null],
  [-82, 'Sweets for the Roka', 8_600, 'Catering', 'upi', 'Mummy', null],
  [-64, 'Banarasi sarees for the family', 68_000, 'Clothes', 'card', 'Mummy', 'Wedding'],
  [-57, 'Ganesh puja samagri', 3_100, 'Rituals', 'cash', 'Mummy', null],
  [-54, 'Sherwani and safa', 54_000, 'Clothes', 'card', 'Papa', 'Wedding'],
  [-52, 'Train tickets for Nani', 7_840, 'Travel', 'upi', 'Rohan', null],
  [-47, 'Silver coins for the in-laws', 24_000, 'Gifts', 'card', 'Papa', 'Sagai'],
  [-44, 'Pre-wedding shoot', 35_000, 'Photos', 'upi', 'Rohan', null],
  [-41, 'Tailor, blouses and falls', 9_500, 'Clothes', 'cash', 'Mummy', null],
  [-38, 'Dance teacher', 15_000, 'Music', 'upi', 'Rohan', 'Sangeet'],
  [-33, 'Dry fruit boxes', 21_600, 'Gifts', 'upi', 'Chachaji', 'Sagai'],
  [-30, 'Painting the house', 14_000, 'Other', 'cash', 'Papa', null],
  [-27, 'Sangeet outfits', 36_500, 'Clothes', 'card', 'Rohan', 'Sangeet'],
  [-25, 'Courier for invitations', 2_350, 'Other', 'upi', 'Rohan', null],
  [-24, 'Sample return gifts', 1_800, 'Gifts', 'upi', 'Mummy', null],
  [-19, 'Salon package', 12_000, 'Makeup', 'upi', 'Mummy', null],
  [-16, 'Brass kalash and thali', 5_400, 'Rituals', 'cash', 'Mummy', 'Wedding'],
  [-13, 'Fairy lights for the house', 6_800, 'Decor', 'upi', 'Chachaji', 'Haldi'],
  [-10, 'Dholak players', 5_500, 'Music', 'cash', 'Chachaji', 'Haldi'],
  [-7, 'Welcome hampers', 16_400, 'Gifts', 'card', 'Mummy', 'Reception'],
  [-4, 'Lunch for visiting relatives', 4_260, 'Catering', 'upi', 'Rohan', null],
  [-1, 'Marigold strings for the gate', 4_500, 'Decor', 'upi', 'Mummy', 'Haldi'],
  [0, 'Tempo for guests', 12_000, 'Travel', 'cash', 'Chachaji', 'Sagai'],
];

// Day, kind, rupees, note, person.
const CASH_ENTRIES = [
  [-60, 'withdrawal', 30_000, 'For advances and the puja', 'Papa'],
  [-32, 'withdrawal', 20_000, 'For work at home', 'Mummy'],
  [-8, 'spend', 2_500, 'Lent to the driver', 'Papa'],
  [-2, 'withdrawal', 1_00_000, 'For the Sagai week', 'Papa'],
  [-2, 'deposit', 20_000, 'Put back in the bank', 'Papa'],
];

export const SPENDING_STEPS = [
  ...CASH_ENTRIES.map(([day, kind, rupees, note, payer]) =>
    buildCreateStep(day, 'cash_entry', { kind, amount_paise: rupees * 100, note, payer }),
  ),
  ...EXPENSES.map(([day, description, rupees, category, mode, payer, event]) =>
    buildCreateStep(day, 'expense', {
      description,
      amount_paise: rupees * 100,
      category,
      mode,
      payer,
      event,
    }),
  ),
  buildUpdateStep(-29, 'expense', 'Dry fruit boxes', { amount_paise: 22_400_00 }),
  buildTrashStep(-17, 'expense', 'Sample return gifts'),
  buildCreateStep(-12, 'reimbursement', {
    payer: 'Papa',
    recipient: 'Rohan',
    amount_paise: 50_000_00,
    note: 'For the decorator’s advance',
  }),
];
