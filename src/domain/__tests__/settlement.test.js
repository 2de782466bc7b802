import * as fc from 'fast-check';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { MAX_SHARE_WEIGHT } from '../entities/person';
import { calculateSettlement, proposeTransfers, splitByWeights } from '../settlement';
import { calculateTotals } from '../totals';
import { buildRandomWedding, commandsArbitrary } from './support/randomWedding';
import { buildSharedWedding } from './support/sharedWedding';

const SEEDED_RUNS = { seed: 11, numRuns: 500 };

const weightsArbitrary = fc
  .array(fc.nat(MAX_SHARE_WEIGHT), { minLength: 1, maxLength: 12 })
  .filter((weights) => sum(weights) > 0);
// Large enough that total × weight is not a safe integer.
const totalArbitrary = fc.integer({ min: -1e14, max: 1e14 });
const balancesArbitrary = fc
  .array(fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -1e10, max: 1e10 })), {
    maxLength: 12,
  })
  .map((amounts) =>
    [...amounts, 0 - sum(amounts)].map((balancePaise, person) => ({ person, balancePaise })),
  );

function applyTransfers(balances, transfers) {
  const sumFor = (role, person) =>
    sumBy(transfers, (transfer) => (transfer[role] === person ? transfer.amountPaise : 0));
  return balances.map(({ person, balancePaise }) => ({
    person,
    balancePaise: balancePaise + sumFor('payer', person) - sumFor('recipient', person),
  }));
}

function listTransfers({ records }) {
  return calculateSettlement(records).transfers.map(({ payer, recipient, amountPaise }) => [
    payer.name,
    recipient.name,
    amountPaise,
  ]);
}

function recordProposedTransfers(builder) {
  for (const { payer, recipient, amountPaise } of calculateSettlement(builder.records).transfers)
    builder.createRecord('reimbursement', {
      payer_id: payer.id,
      recipient_id: recipient.id,
      amount_paise: amountPaise,
    });
}

describe('splitByWeights', () => {
  test.each([
    [100, [1, 2], [33, 67]],
    [100, [1, 1, 1], [34, 33, 33]],
    [1, [0, 1, 1], [0, 1, 0]],
    [-100, [1, 2], [-33, -67]],
  ])('splits %i paise by %j into %j', (totalPaise, weights, expected) => {
    expect(splitByWeights(totalPaise, weights)).toEqual(expected);
  });

  test('the shares add up to the total', () => {
    const property = fc.property(totalArbitrary, weightsArbitrary, (totalPaise, weights) => {
      expect(sum(splitByWeights(totalPaise, weights))).toBe(totalPaise);
    });
    fc.assert(property, SEEDED_RUNS);
  });

  test('each share is less than one paisa from its exact proportion', () => {
    const property = fc.property(totalArbitrary, weightsArbitrary, (totalPaise, weights) => {
      splitByWeights(totalPaise, weights).forEach((sharePaise, index) => {
        const scaledError =
          BigInt(sharePaise) * BigInt(sum(weights)) - BigInt(totalPaise) * BigInt(weights[index]);
        expect(Math.abs(Number(scaledError))).toBeLessThan(sum(weights));
      });
    });
    fc.assert(property, SEEDED_RUNS);
  });
});

describe('proposeTransfers', () => {
  test('the transfers settle everyone to the paisa', () => {
    const property = fc.property(balancesArbitrary, (balances) => {
      const settled = applyTransfers(balances, proposeTransfers(balances));
      expect(settled.filter(({ balancePaise }) => balancePaise !== 0)).toEqual([]);
    });
    fc.assert(property, SEEDED_RUNS);
  });

  test('n people need at most n − 1 transfers', () => {
    const property = fc.property(balancesArbitrary, (balances) => {
      expect(proposeTransfers(balances).length).toBeLessThan(balances.length);
    });
    fc.assert(property, SEEDED_RUNS);
  });

  test('making one transfer leaves the other proposals unchanged', () => {
    const property = fc.property(balancesArbitrary, (balances) => {
      const transfers = proposeTransfers(balances);
      for (const transfer of transfers) {
        const expected = transfers.filter((other) => other !== transfer);
        expect(proposeTransfers(applyTransfers(balances, [transfer]))).toEqual(expected);
      }
    });
    fc.assert(property, SEEDED_RUNS);
  });
});

describe('calculateSettlement', () => {
  const EXPECTED_TRANSFERS = [
    ['Chachaji', 'Papa', 10_000_00],
    ['Chachaji', 'Mamaji', 20_000_00],
  ];

  test('with shares of 50/50/0 and ₹60,000, ₹20,000 and ₹20,000 put in, the second person pays both others', () => {
    expect(listTransfers(buildSharedWedding())).toEqual(EXPECTED_TRANSFERS);
  });

  test('gift cash and entries with no payer are left out', () => {
    const builder = buildSharedWedding();
    builder.createRecord('gift', { is_added_to_cash: true });
    builder.createRecord('expense');

    expect(listTransfers(builder)).toEqual(EXPECTED_TRANSFERS);
  });

  test('a trashed person has no share and is repaid in full', () => {
    const builder = buildSharedWedding();
    builder.trashRecord(builder.findByName('person', 'Chachaji'));

    expect(listTransfers(builder)).toEqual([
      ['Papa', 'Chachaji', 20_000_00],
      ['Papa', 'Mamaji', 20_000_00],
    ]);
  });

  test('nothing is proposed until someone has a share', () => {
    const builder = createWeddingBuilder();
    builder.createRecord('expense', { payer_id: builder.createRecord('person').id });

    expect(calculateSettlement(builder.records)).toMatchObject({ hasShares: false, transfers: [] });
  });

  test('recording the proposals settles a random wedding without changing its totals', () => {
    const property = fc.property(commandsArbitrary, weightsArbitrary, (commands, weights) => {
      const builder = buildRandomWedding(commands);
      const people = builder.records.listActive('person');
      weights.forEach((share_weight, index) =>
        builder.updateRecord(people[index] ?? builder.createRecord('person'), { share_weight }),
      );
      const expectedTotals = calculateTotals(builder.records);
      recordProposedTransfers(builder);

      const { balances } = calculateSettlement(builder.records);
      expect(new Set(balances.map(({ balancePaise }) => balancePaise))).toEqual(new Set([0]));
      expect(calculateTotals(builder.records)).toEqual(expectedTotals);
    });
    fc.assert(property, { ...SEEDED_RUNS, numRuns: 60 });
  });
});
