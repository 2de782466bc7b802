// Reimbursement: an append-only transfer between two relatives. It is not spend.

import pick from 'lodash/pick';
import * as v from 'valibot';
import {
  allowNull,
  checkField,
  dateSchema,
  idSchema,
  noteSchema,
  positivePaiseSchema,
} from '../fieldSchemas';

const reimbursementSchema = v.pipe(
  v.object({
    payer_id: idSchema,
    recipient_id: idSchema,
    amount_paise: positivePaiseSchema,
    date: dateSchema,
    note: allowNull(noteSchema),
  }),
  checkField(
    'recipient_id',
    (transfer) => transfer.payer_id !== transfer.recipient_id,
    'samePerson',
  ),
);

function reverseReimbursement(draft, reimbursement, { reason }) {
  draft.createRecord('reimbursement', {
    ...pick(reimbursement, ['payer_id', 'recipient_id', 'note']),
    amount_paise: -reimbursement.amount_paise,
    date: draft.context.today,
    reverses_id: reimbursement.id,
    reason,
  });
}

export const reimbursementRules = {
  schema: reimbursementSchema,
  actions: ['create', 'reverse'],
  references: { payer_id: 'person', recipient_id: 'person' },
  dateFields: ['date'],
  derivedDefaults: { reverses_id: null, reason: null },
  reverseEntry: reverseReimbursement,
};
