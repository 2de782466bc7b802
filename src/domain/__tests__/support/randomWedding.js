// Generates weddings from random sequences of operations on every entity.

import * as fc from 'fast-check';
import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { buildLinkChange } from '../../paymentOperation';
import { captureRejection } from './queries';

const MONEY_ENTITIES = ['expense', 'gold_purchase', 'shopping_item', 'gift'];
const LEDGER_ENTITIES = ['payment', 'cash_entry', 'reimbursement'];
const OTHER_ENTITIES = [
  'vendor',
  'due',
  'category',
  'event',
  'person',
  'shopping_list',
  'task',
  'attachment',
];
const EDIT_ACTIONS = ['create', 'update', 'trash', 'restore'];

function buildTargetArbitrary(weight, actions, entities) {
  return { weight, arbitrary: fc.tuple(fc.constantFrom(...actions), fc.constantFrom(...entities)) };
}

const commandArbitrary = fc.record({
  target: fc.oneof(
    buildTargetArbitrary(12, EDIT_ACTIONS, MONEY_ENTITIES),
    buildTargetArbitrary(6, ['create', 'reverse'], LEDGER_ENTITIES),
    buildTargetArbitrary(5, EDIT_ACTIONS, OTHER_ENTITIES),
    buildTargetArbitrary(3, ['refund', 'link', 'confirm'], ['payment']),
  ),
  index: fc.nat(1000),
  referenceIndex: fc.nat(1000),
  amountPaise: fc.oneof(fc.integer({ min: 1, max: 5_00_000_00 }), fc.constant(10_000_00)),
  mode: fc.constantFrom('cash', 'upi'),
  kind: fc.constantFrom('withdrawal', 'deposit', 'spend'),
  isSelfFunded: fc.boolean(),
  isOnAccount: fc.boolean(),
  hasOptionalLinks: fc.boolean(),
  // Bought for an item, added to cash for a gift, not fully covered by old gold for a purchase.
  movesMoney: fc.constantFrom(true, true, false),
});

/** An arbitrary list of commands for `buildRandomWedding`. */
export const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 80, size: 'max' });

function pickByIndex(items, index) {
  return items[index % items.length];
}

function buildValues({ records }, command) {
  const { amountPaise, movesMoney } = command;
  const pickId = (candidates) => pickByIndex(candidates, command.referenceIndex)?.id ?? null;
  const pickOptionalId = (candidates) => (command.hasOptionalLinks ? pickId(candidates) : null);
  const vendorId = pickId(records.listAll('vendor'));
  return {
    amount_paise: amountPaise,
    actual_paise: amountPaise,
    contract_amount_paise: amountPaise,
    grams: 1,
    rate_paise_per_g: amountPaise,
    exchange_paise: movesMoney ? 0 : amountPaise,
    bought: movesMoney,
    is_added_to_cash: movesMoney,
    mode: command.mode,
    kind: command.kind,
    is_self_funded: command.isSelfFunded,
    is_on_account: command.isOnAccount,
    vendor_id: vendorId,
    category_id: pickId(records.listAll('category')),
    due_id: pickOptionalId(records.findRecords('due', 'vendor_id', vendorId)),
    event_id: pickOptionalId(records.listAll('event')),
    payer_id: pickOptionalId(records.listAll('person')),
  };
}

function applyCommand(builder, command) {
  const { records } = builder;
  const [action, entity] = command.target;
  const record = pickByIndex(records.listAll(entity), command.index);
  const listVendorRecords = (target) => records.findRecords(target, 'vendor_id', record.vendor_id);
  const handlersByAction = {
    create: () => builder.createRecord(entity, buildValues(builder, command)),
    update: () => builder.updateRecord(record, buildValues(builder, command)),
    trash: () => builder.trashRecord(record),
    restore: () =>
      builder.restoreRecord(records.listAll(entity).find((other) => other.deleted_at) ?? record),
    reverse: () => builder.reverseEntry(record),
    refund: () =>
      builder.refundPayment(record, {
        amount_paise: Math.min(command.amountPaise, Math.abs(record.amount_paise)),
        mode: command.mode,
      }),
    link() {
      const expense = pickByIndex(listVendorRecords('expense'), command.referenceIndex);
      if (expense) builder.submitChange(buildLinkChange(records, expense, record.id));
    },
    confirm: () =>
      builder.createRecord('advance_confirmation', {
        vendor_id: record.vendor_id,
        payment_ids: listVendorRecords('payment').map(({ id }) => id),
      }),
  };
  if (record || action === 'create') handlersByAction[action]();
}

/** Returns a builder with `commands` applied, skipping refused ones. Calls `onStep(builder)` after each. */
export function buildRandomWedding(commands, onStep = () => {}) {
  const builder = createWeddingBuilder({ time: '2027-01-08T10:00:00.000Z' });
  for (const entity of ['vendor', 'due', 'event', 'person']) builder.createRecord(entity);
  for (const command of commands) {
    captureRejection(() => applyCommand(builder, command));
    onStep(builder);
  }
  return builder;
}
