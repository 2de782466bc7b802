import * as fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { createMemoryKeyValueStorage } from '../../../dev/memoryKeyValueStorage';
import { openCommitLog } from '../../services/storage/commitLog';
import { openLocalWorkspaceStore } from '../../stores/localWorkspaceStore';
import { parseStoredAuditEntry, parseStoredRecord } from '../integrity/storedRecord';
import { assertWeddingIntegrity } from '../integrity/weddingIntegrity';
import { calculateTotals, listCategoryTotals, listEventTotals } from '../totals';
import { captureRejection } from './support/queries';
import { buildRandomWedding, commandsArbitrary } from './support/randomWedding';

// Each history holds the builder and the snapshot after each of its random operations.
const histories = fc.sample(commandsArbitrary, { seed: 1, numRuns: 150 }).map((commands) => {
  const snapshots = [];
  const builder = buildRandomWedding(commands, ({ records }) => {
    // Frozen, so that a later operation cannot change a record in place.
    records.listEveryRecord().forEach(Object.freeze);
    snapshots.push(records);
  });
  return { builder, snapshots };
});
const allSnapshots = histories.flatMap(({ snapshots }) => snapshots);

// The expected values below come from full scans, independent of the indexes and running sums.
function scanUnreversed(records, entity) {
  const entries = records.listAll(entity);
  return entries.filter(
    ({ id, reverses_id }) => !reverses_id && !entries.some((other) => other.reverses_id === id),
  );
}

function scanSpending(records) {
  const payments = scanUnreversed(records, 'payment').map((payment) => ({
    ...payment,
    category_id: records.getRecord('vendor', payment.vendor_id).category_id,
  }));
  return [...payments, ...records.listActive('expense').filter((expense) => !expense.payment_id)];
}

function sumMatching(rows, field, value) {
  return sumBy(rows, (row) => (row[field] === value ? row.amount_paise : 0));
}

function listAmountsById(rows, idField, getAmount = (row) => row.amount_paise) {
  return rows
    .filter((row) => row[idField] && getAmount(row))
    .map((row) => `${row[idField]} ${getAmount(row)}`)
    .sort();
}

test.each([
  ['payment', 'retained_from_id'],
  ['cash_entry', 'refund_id'],
  ['cash_entry', 'funds_entry_id'],
  ['cash_entry', 'gift_id'],
  ['expense', 'payment_id'],
  ['expense', 'gold_purchase_id'],
  ['expense', 'shopping_item_id'],
  ['reimbursement', 'reverses_id'],
  ['advance_confirmation', 'payment_ids'],
])('the random operations often produce %s.%s', (entity, field) => {
  const matchingHistories = histories.filter(({ builder }) =>
    builder.records.listAll(entity).some((record) => record[field]),
  );

  expect(matchingHistories.length).toBeGreaterThan(10);
});

test('category totals, event totals and actual spend all equal the scanned spending', () => {
  for (const records of allSnapshots) {
    const expectedPaise = sumBy(scanSpending(records), 'amount_paise');

    expect(calculateTotals(records).actualSpendPaise).toBe(expectedPaise);
    expect(sumBy(listCategoryTotals(records), 'spentPaise')).toBe(expectedPaise);
    expect(sumBy(listEventTotals(records), 'spentPaise')).toBe(expectedPaise);
  }
});

test.each([
  ['category', listCategoryTotals],
  ['event', listEventTotals],
])('each %s total equals the spending scanned for it', (entity, listTotals) => {
  for (const records of allSnapshots) {
    const spending = scanSpending(records);
    const rows = listTotals(records);

    expect(rows.map((row) => row.spentPaise)).toEqual(
      rows.map((row) => sumMatching(spending, `${entity}_id`, row[entity]?.id ?? null)),
    );
  }
});

test('the cash balance is unreversed withdrawals less deposits and spends', () => {
  for (const records of allSnapshots) {
    const entries = scanUnreversed(records, 'cash_entry');
    const sumKind = (kind) => sumMatching(entries, 'kind', kind);

    expect(calculateTotals(records).cashBalancePaise).toBe(
      sumKind('withdrawal') - sumKind('deposit') - sumKind('spend'),
    );
  }
});

test.each(['payment', 'cash_entry', 'reimbursement'])('no %s ever changes', (entity) => {
  for (const { builder, snapshots } of histories) {
    const replacedEntries = snapshots
      .flatMap((records) => records.listAll(entity))
      .filter((entry) => builder.getCurrentVersion(entry) !== entry);

    expect(replacedEntries).toEqual([]);
  }
});

test.each(['payment', 'expense'])(
  'exactly the counted cash records of %s have one cash entry, of their amount',
  (entity) => {
    for (const records of allSnapshots) {
      const sources = scanSpending(records).filter(
        (row) => row.entity === entity && row.mode === 'cash',
      );

      expect(listAmountsById(scanUnreversed(records, 'cash_entry'), `${entity}_id`)).toEqual(
        listAmountsById(sources, 'id'),
      );
    }
  },
);

test('exactly the gifts added to cash have one cash entry, of their amount', () => {
  for (const records of allSnapshots) {
    const gifts = records.listActive('gift').filter((gift) => gift.is_added_to_cash);

    expect(listAmountsById(scanUnreversed(records, 'cash_entry'), 'gift_id')).toEqual(
      listAmountsById(gifts, 'id'),
    );
  }
});

test('exactly the self-funded spends have one withdrawal, of their amount', () => {
  for (const records of allSnapshots) {
    const entries = scanUnreversed(records, 'cash_entry');
    const spends = entries.filter((entry) => entry.is_self_funded);

    expect(listAmountsById(entries, 'funds_entry_id')).toEqual(listAmountsById(spends, 'id'));
  }
});

test('exactly the untrashed gold purchases have one expense, of their payable amount', () => {
  const getPayable = (purchase) =>
    purchase.total_paise + purchase.tax_paise - purchase.exchange_paise;
  for (const records of allSnapshots) {
    expect(listAmountsById(records.listActive('expense'), 'gold_purchase_id')).toEqual(
      listAmountsById(records.listActive('gold_purchase'), 'id', getPayable),
    );
  }
});

test('exactly the bought items have one expense, of their cost', () => {
  for (const records of allSnapshots) {
    const items = records.listAll('shopping_item').filter((item) => item.bought);

    expect(listAmountsById(records.listActive('expense'), 'shopping_item_id')).toEqual(
      listAmountsById(items, 'id', (item) => item.actual_paise),
    );
  }
});

test('cash entries are numbered from 1 without a gap', () => {
  for (const records of allSnapshots) {
    const sequenceNumbers = sortBy(records.listAll('cash_entry').map(({ seq }) => seq));

    expect(sequenceNumbers).toEqual(range(1, sequenceNumbers.length + 1));
  }
});

test('whatever operations produce passes the checks of a restore or an upload', () => {
  for (const { builder } of histories) {
    const records = builder.records.listEveryRecord();

    expect(records.map((record) => parseStoredRecord(record))).toMatchObject(records);
    expect(builder.auditEntries.map((entry) => parseStoredAuditEntry(entry))).toMatchObject(
      builder.auditEntries,
    );
    expect(captureRejection(() => assertWeddingIntegrity(builder.records))).toBeNull();
  }
});

test('committing each operation and reloading gives the same records, totals and audit entries', async () => {
  for (const { builder } of histories) {
    const keyValueStorage = createMemoryKeyValueStorage();
    const wedding = { userId: 'local', workspaceId: builder.workspaceId };
    const commitLog = await openCommitLog(keyValueStorage, wedding);
    for (const auditEntries of Object.values(groupBy(builder.auditEntries, 'operation_id'))) {
      await commitLog.appendCommit({
        records: auditEntries.map(({ after }) => after),
        auditEntries,
      });
    }
    await commitLog.waitUntilIdle();
    const { records, loadAuditEntries } = (
      await openLocalWorkspaceStore({ keyValueStorage }, wedding)
    ).getState();

    expect(records.listEveryRecord()).toStrictEqual(builder.records.listEveryRecord());
    expect(calculateTotals(records)).toEqual(calculateTotals(builder.records));
    expect(await loadAuditEntries()).toEqual(builder.auditEntries);
  }
});
