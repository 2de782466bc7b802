import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import {
  calculateContributions,
  getContribution,
  listContributionEntries,
  sumEntriesByKind,
} from '../contributions';
import { sumAmounts } from '../money';
import { getCashPaise, getSpendPaise, listUnreversed } from './support/queries';
import { buildRandomWedding, commandsArbitrary } from './support/randomWedding';

describe('a contribution', () => {
  let builder;
  let papa;
  const createForPapa = (entity, values) =>
    builder.createRecord(entity, { payer_id: papa.id, ...values });
  const getPapaPaise = () => getContribution(builder.records, papa.id).contributionPaise;

  beforeEach(() => {
    builder = createWeddingBuilder();
    papa = builder.createRecord('person', { name: 'Papa' });
  });

  test('is non-cash spending + withdrawals − deposits + reimbursements paid − received', () => {
    createForPapa('expense', { amount_paise: 5_000_00 });
    createForPapa('payment', { amount_paise: 50_000_00 });
    createForPapa('cash_entry', { kind: 'withdrawal', amount_paise: 30_000_00 });
    createForPapa('cash_entry', { kind: 'deposit', amount_paise: 4_000_00 });
    createForPapa('reimbursement', { amount_paise: 700_00 });
    builder.createRecord('reimbursement', { recipient_id: papa.id, amount_paise: 200_00 });

    expect(getPapaPaise()).toBe(81_500_00);
    expect(sumEntriesByKind(listContributionEntries(builder.records, papa.id))).toEqual({
      spending: 55_000_00,
      withdrawal: 30_000_00,
      deposit: -4_000_00,
      reimbursementPaid: 700_00,
      reimbursementReceived: -200_00,
    });
  });

  test.each(['expense', 'payment'])('leaves out a %s from the shared cash', (entity) => {
    createForPapa(entity, { mode: 'cash' });

    expect(getPapaPaise()).toBe(0);
  });

  test('lists a refund as one entry of the returned amount', () => {
    builder.refundPayment(createForPapa('payment'), { amount_paise: 3_000_00 });

    expect(listContributionEntries(builder.records, papa.id).map(({ paise }) => paise)).toEqual([
      10_000_00, -3_000_00,
    ]);
  });

  test('counts a self-funded cash expense once', () => {
    createForPapa('expense', { mode: 'cash', is_self_funded: true, amount_paise: 1_200_00 });

    expect(getPapaPaise()).toBe(1_200_00);
  });

  test('counts a linked bill through its payment only', () => {
    const { vendor_id } = createForPapa('payment', { amount_paise: 50_000_00 });
    createForPapa('expense', { vendor_id, is_on_account: true, amount_paise: 50_000_00 });

    expect(getPapaPaise()).toBe(50_000_00);
  });

  test('falls by a refund to the same account', () => {
    const payment = createForPapa('payment', { amount_paise: 1_00_000_00 });
    builder.refundPayment(payment, { amount_paise: 30_000_00 });

    expect(getPapaPaise()).toBe(70_000_00);
  });

  test('is unchanged by a refund into the shared cash', () => {
    const payment = createForPapa('payment', { amount_paise: 1_00_000_00 });
    builder.refundPayment(payment, { amount_paise: 30_000_00, mode: 'cash' });

    expect(getPapaPaise()).toBe(1_00_000_00);
  });

  test('keeps a trashed person listed', () => {
    createForPapa('expense');
    builder.trashRecord(papa);

    expect(calculateContributions(builder.records).people[0].person.name).toBe('Papa');
  });

  test('of gift cash or with no payer has its own row', () => {
    builder.createRecord('gift', { amount_paise: 5_100_00, is_added_to_cash: true });
    builder.createRecord('expense', { amount_paise: 900_00 });

    expect(calculateContributions(builder.records)).toMatchObject({
      giftCash: { contributionPaise: 5_100_00 },
      noPayer: { contributionPaise: 900_00 },
    });
  });
});

describe('over random weddings', () => {
  const builders = fc
    .sample(commandsArbitrary, { seed: 7, numRuns: 100 })
    .map((commands) => buildRandomWedding(commands));

  // Scans unreversed entries only, where the code under test adds signed reversals.
  function scanContribution(builder, personId) {
    const sumMatching = (entries, isMatch) =>
      sumAmounts(entries.filter((entry) => entry.payer_id === personId && isMatch(entry)));
    const expenses = builder.records.listActive('expense').filter(({ payment_id }) => !payment_id);
    const cashEntries = listUnreversed(builder, 'cash_entry');
    const transfers = listUnreversed(builder, 'reimbursement');
    return (
      sumMatching(
        [...expenses, ...listUnreversed(builder, 'payment')],
        ({ mode }) => mode !== 'cash',
      ) +
      sumMatching(cashEntries, ({ kind }) => kind === 'withdrawal') -
      sumMatching(cashEntries, ({ kind }) => kind === 'deposit') +
      sumMatching(transfers, () => true) -
      sumAmounts(transfers.filter(({ recipient_id }) => recipient_id === personId))
    );
  }

  test('the rows add up to spend + cash in hand + cash spent outside the budget', () => {
    for (const builder of builders) {
      const { people, giftCash, noPayer, unbudgetedCashPaise } = calculateContributions(
        builder.records,
      );

      expect(sumBy([...people, giftCash, noPayer], 'contributionPaise')).toBe(
        getSpendPaise(builder) + getCashPaise(builder) + unbudgetedCashPaise,
      );
    }
  });

  test('each contribution equals a full scan', () => {
    for (const builder of builders) {
      for (const { id } of builder.records.listAll('person'))
        expect(getContribution(builder.records, id).contributionPaise).toBe(
          scanContribution(builder, id),
        );
    }
  });

  test('gift cash equals the untrashed gifts that were added to cash in hand', () => {
    for (const { records } of builders) {
      const addedGifts = records.listActive('gift').filter((gift) => gift.is_added_to_cash);

      expect(calculateContributions(records).giftCash.contributionPaise).toBe(
        sumAmounts(addedGifts),
      );
    }
  });
});
