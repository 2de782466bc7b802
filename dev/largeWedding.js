// A seeded wedding of any size with a realistic mix of entities, built through real operations.

import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { addDays } from '../src/domain/dates';
import { ENTITY_NAMES } from '../src/domain/entities';
import { TASK_STATUSES } from '../src/domain/entities/task';
import { PAYMENT_MODES } from '../src/domain/fieldSchemas';
import { GOLD_PURITIES } from '../src/domain/gold';
import {
  buildCreateChange,
  buildDeleteChange,
  buildOperation,
  buildReverseChange,
  buildUpdateChange,
} from '../src/domain/operations';
import { GUEST_NAMES, pickGiftValues } from './sampleWedding/gifts';
import { TASKS } from './sampleWedding/plan';
import { GOLD_PURCHASES, SHOPPING_ITEMS } from './sampleWedding/registers';
import { EXPENSES } from './sampleWedding/spending';
import { VENDORS } from './sampleWedding/vendors';
import { createSeededRandom } from './seededRandom';
import { createWeddingBuilder } from './weddingBuilder';

const HISTORY_DURATION_MS = 180 * 24 * 60 * 60 * 1000;
const MAX_ACTIONS_PER_OPERATION = 40;
// No action below writes more records than this, derived records included.
const MAX_RECORDS_PER_ACTION = 5;

// The share of each action in the mix, in parts per thousand.
const ACTION_WEIGHTS = {
  addExpense: 340,
  addGift: 215,
  addPayment: 130,
  addShoppingItem: 80,
  addCashEntry: 50,
  addTask: 50,
  editExpense: 50,
  addDue: 35,
  addVendor: 12,
  addTrashedExpense: 12,
  addReversedPayment: 10,
  addGoldPurchase: 8,
  addReimbursement: 4,
  addShoppingList: 3,
  addConfirmedAdvances: 1,
};

// Each action returns the changes of one thing that a user does.
function createActions(builder, random) {
  const { pickInteger, pickItem } = random;
  const pickId = (entity) => pickItem(builder.records.listActive(entity)).id;
  const pickPaise = (maxRupees) => pickInteger(1, maxRupees / 10) * 10_00;
  const pickName = (rows) => `${pickItem(rows)[1]} ${pickInteger(1, 999)}`;
  const pickFutureDate = (date) => addDays(date, pickInteger(0, 200));
  const buildChanges = (entity, values) => [buildCreateChange(entity, builder.createId(), values)];
  const pickSpending = (date) => ({
    date,
    amount_paise: pickPaise(5_000),
    mode: pickItem(PAYMENT_MODES),
    category_id: pickId('category'),
    payer_id: pickId('person'),
    event_id: pickInteger(1, 4) > 1 ? pickId('event') : null,
  });
  const addExpense = (date) =>
    buildChanges('expense', { ...pickSpending(date), description: pickName(EXPENSES) });
  const addPayment = (date, values) =>
    buildChanges('payment', {
      ...pickSpending(date),
      vendor_id: pickId('vendor'),
      reference: `UTR ${pickInteger(100_000, 999_999)}`,
      ...values,
    });
  const addVendor = () =>
    buildChanges('vendor', {
      name: pickName(VENDORS),
      category_id: pickId('category'),
      contract_amount_paise: pickPaise(1_00_000),
    });

  return {
    addExpense,
    addVendor,
    addPayment(date) {
      const due = pickItem(builder.records.listActive('due'));
      return addPayment(date, { vendor_id: due.vendor_id, due_id: pickItem([due.id, null]) });
    },
    addGift: (date) =>
      buildChanges('gift', {
        ...pickGiftValues(random),
        guest: pickItem(GUEST_NAMES),
        event_id: pickId('event'),
        date,
      }),
    addShoppingList: () =>
      buildChanges('shopping_list', {
        name: `Market trip ${pickInteger(1, 999)}`,
        category_id: pickId('category'),
      }),
    addShoppingItem: () =>
      buildChanges('shopping_item', {
        list_id: pickId('shopping_list'),
        name: pickName(SHOPPING_ITEMS),
        est_paise: pickPaise(3_000),
        ...pickItem([{}, { bought: true, actual_paise: pickPaise(3_000) }]),
      }),
    addCashEntry: (date) =>
      buildChanges('cash_entry', {
        ...pickSpending(date),
        ...pickItem([
          { kind: 'withdrawal', amount_paise: pickPaise(50_000) },
          { kind: 'deposit' },
          { kind: 'spend' },
        ]),
        note: pickName(EXPENSES),
      }),
    addTask: (date) =>
      buildChanges('task', {
        title: pickName(TASKS),
        assignee_id: pickId('person'),
        deadline: pickFutureDate(date),
        status: pickItem(TASK_STATUSES),
      }),
    addDue: (date) =>
      buildChanges('due', {
        vendor_id: pickId('vendor'),
        label: `Instalment ${pickInteger(1, 9)}`,
        amount_paise: pickPaise(10_000),
        due_date: pickFutureDate(date),
      }),
    addGoldPurchase: (date) =>
      buildChanges('gold_purchase', {
        ...pickSpending(date),
        item: pickName(GOLD_PURCHASES),
        grams: pickInteger(500, 9_000) / 1000,
        purity: pickItem(GOLD_PURITIES),
        rate_paise_per_g: 6_500_00,
      }),
    addReimbursement(date) {
      const [owner, ...relatives] = builder.records.listActive('person');
      const people = { payer_id: pickItem(relatives).id, recipient_id: owner.id };
      return buildChanges('reimbursement', { ...pickSpending(date), ...people });
    },
    editExpense() {
      const expense = pickItem(builder.records.listAll('expense'));
      const record =
        builder.records.getRecord('gold_purchase', expense.gold_purchase_id) ?? expense;
      return [
        buildUpdateChange(record, { amount_paise: pickPaise(5_000), event_id: pickId('event') }),
      ];
    },
    addTrashedExpense: (date) =>
      addExpense(date).flatMap((change) => [change, buildDeleteChange(change)]),
    addReversedPayment: (date) =>
      addPayment(date).flatMap((change) => [change, buildReverseChange(change, 'Entered twice')]),
    addConfirmedAdvances(date) {
      const [vendor] = addVendor();
      const advance = { vendor_id: vendor.id, mode: 'upi', is_advance: true };
      const payments = [...addPayment(date, advance), ...addPayment(date, advance)];
      const confirmation = { vendor_id: vendor.id, payment_ids: payments.map(({ id }) => id) };
      return [vendor, ...payments, ...buildChanges('advance_confirmation', confirmation)];
    },
  };
}

function countRecords(records) {
  return sumBy(ENTITY_NAMES, (entity) => records.getTable(entity).size);
}

function createReferencedRecords(builder, actions, weddingDate) {
  for (const name of ['Papa', 'Mummy', 'Chachaji'])
    builder.createRecord('person', { name, share_weight: 1 });
  for (const name of ['Sagai', 'Haldi', 'Sangeet', 'Wedding', 'Reception']) {
    builder.createRecord('event', { name, date: weddingDate });
  }
  for (const actionName of ['addVendor', 'addDue', 'addShoppingList', 'addExpense']) {
    builder.submitOperation(buildOperation(...actions[actionName](builder.today)));
  }
}

/**
 * Returns a wedding builder with exactly `recordCount` records (at least 30), entered over the last
 * 180 days. It has no attachments, since those need files.
 */
export function buildLargeWedding({ recordCount, seed = 1 }) {
  const startMs = Date.now() - HISTORY_DURATION_MS;
  const builder = createWeddingBuilder({
    budget_paise: 9_00_00_000_00,
    seed: `large/${seed}`,
    time: startMs,
  });
  const random = createSeededRandom(seed);
  const actions = createActions(builder, random);
  const weightedActions = Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) =>
    times(weight, () => actions[name]),
  );
  createReferencedRecords(builder, actions, addDays(builder.today, 210));

  for (
    let count = countRecords(builder.records);
    count < recordCount;
    count = countRecords(builder.records)
  ) {
    builder.setTime(startMs + (HISTORY_DURATION_MS * count) / recordCount);
    const { today } = builder;
    const actionCount = Math.min(
      MAX_ACTIONS_PER_OPERATION,
      Math.floor((recordCount - count) / MAX_RECORDS_PER_ACTION),
    );
    const changes = times(actionCount, () => random.pickItem(weightedActions)(today)).flat();
    builder.submitOperation(
      buildOperation(...(actionCount > 0 ? changes : actions.addTask(today))),
    );
  }
  return builder;
}
