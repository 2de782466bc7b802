// The rules of the person and shares forms, and the changes that save the shares.

import * as v from 'valibot';
import { personSchema } from './entities/person';
import { buildUpdateChange } from './operations';

export const personFormSchema = v.pick(personSchema, ['name']);

/** An empty field is a weight of 0. */
export const weightSchema = personSchema.entries.share_weight;

export const sharesFormSchema = v.object({ weights: v.array(weightSchema) });

/** Builds an update for each of `people` whose stored weight differs from theirs in `weights`. */
export function buildShareChanges(records, people, weights) {
  return people.flatMap(({ id }, index) => {
    const person = records.getRecord('person', id);
    return person.share_weight === weights[index]
      ? []
      : buildUpdateChange(person, { share_weight: weights[index] });
  });
}
