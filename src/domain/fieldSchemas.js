// Field schemas shared by all entities. Each message is a key in the `validation` namespace.

import { z } from 'zod';
import { MAX_AMOUNT_PAISE, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

/** Makes `schema` optional; a missing value or blank string is stored as null. */
export function allowNull(schema) {
  const replaceBlank = (value) => (typeof value === 'string' && value.trim() === '' ? null : value);
  return z.preprocess(replaceBlank, schema.nullable()).default(null);
}

export const idSchema = z.uuid('required');
export const dateSchema = z.iso.date('dateRequired');
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const flagSchema = z.boolean().default(false);

const textSchema = z.string('required').trim().min(1, 'required');
export const nameSchema = textSchema.max(MAX_NAME_LENGTH, 'nameTooLong');
export const noteSchema = textSchema.max(MAX_NOTE_LENGTH, 'noteTooLong');

const paiseSchema = z
  .int({ error: (issue) => (issue.input === null ? 'amountRequired' : 'amountInvalid') })
  .max(MAX_AMOUNT_PAISE, 'amountTooLarge');
export const positivePaiseSchema = paiseSchema.positive('amountNotPositive');

/** An amount that may be 0; a missing value is stored as 0. */
export const nonNegativePaiseSchema = z
  .preprocess((value) => value ?? 0, paiseSchema.nonnegative('amountInvalid'))
  .default(0);

export const PAYMENT_MODES = ['cash', 'upi', 'bank', 'card', 'cheque'];
export const modeSchema = z.enum(PAYMENT_MODES, 'required');

/** The fields that say when, how and by whom money was spent. */
export const spendingFields = {
  date: dateSchema,
  mode: modeSchema,
  payer_id: allowNull(idSchema),
  event_id: allowNull(idSchema),
  is_self_funded: flagSchema,
};

export const SPENDING_FIELD_NAMES = Object.keys(spendingFields);

/** The entity that each id among `spendingFields` refers to. */
export const SPENDING_REFERENCES = { event_id: 'event', payer_id: 'person' };
