// Field schemas shared by all entities. Each message is a key in the `validation` namespace.

import * as v from 'valibot';
import { MAX_AMOUNT_PAISE, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

function replaceBlank(value) {
  return typeof value === 'string' && value.trim() === '' ? null : value;
}

/** Makes `schema` optional; a missing value or blank string is stored as null. */
export function allowNull(schema) {
  return v.nullish(v.pipe(v.unknown(), v.transform(replaceBlank), v.nullable(schema)), null);
}

/** Returns the schema of an integer from `min` to `max`. */
export function createIntegerSchema({ min = -Infinity, max = Infinity, message }) {
  return v.custom((value) => Number.isSafeInteger(value) && value >= min && value <= max, message);
}

/** Returns the action that reports `message` on `field` unless `isValid` accepts the whole object. */
export function checkField(field, isValid, message) {
  return v.forward(v.check(isValid, message), [field]);
}

// Valibot's ISO formats accept 31 February, and a timestamp with any precision or offset.
function isCanonicalIsoText(text) {
  return new Date(text).toJSON()?.startsWith(text);
}

export const idSchema = v.pipe(v.string('required'), v.uuid('required'));
export const dateSchema = v.pipe(
  v.string('dateRequired'),
  v.isoDate('dateRequired'),
  v.check(isCanonicalIsoText, 'dateRequired'),
);
export const timeSchema = v.pipe(v.string(), v.isoTime());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.check(isCanonicalIsoText));
export const flagSchema = v.optional(v.boolean(), false);
export const countSchema = createIntegerSchema({ min: 0 });

const textSchema = v.pipe(v.string('required'), v.trim(), v.nonEmpty('required'));
export const nameSchema = v.pipe(textSchema, v.maxLength(MAX_NAME_LENGTH, 'nameTooLong'));
export const noteSchema = v.pipe(textSchema, v.maxLength(MAX_NOTE_LENGTH, 'noteTooLong'));

const paiseSchema = v.pipe(
  createIntegerSchema({
    message: ({ input }) => (input === null ? 'amountRequired' : 'amountInvalid'),
  }),
  v.maxValue(MAX_AMOUNT_PAISE, 'amountTooLarge'),
);
export const positivePaiseSchema = v.pipe(paiseSchema, v.minValue(1, 'amountNotPositive'));

/** An amount that may be 0; a missing value is stored as 0. */
export const nonNegativePaiseSchema = v.nullish(
  v.pipe(paiseSchema, v.minValue(0, 'amountInvalid')),
  0,
);

export const PAYMENT_MODES = ['cash', 'upi', 'bank', 'card', 'cheque'];
export const modeSchema = v.picklist(PAYMENT_MODES, 'required');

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
