// The rules of the person and shares forms, and the changes that save the shares.

import { z } from 'zod';
import { personSchema } from './entities/person';
import { buildUpdateChange } from './operations';

export const personFormSchema = personSchema.pick({ name: true });

/** An empty field is a weight of 0. */
export const weightSchema = z.preprocess((value) => value ?? 0, personSchema.shape.share_weight);

export const sharesFormSchema = z.object({ weights: z.array(weightSchema) });

/** Builds an update for each of `people` whose stored weight differs from theirs in `weights`. */
export function buildShareChanges(records, people, weights) {
  return people.flatMap(({ id }, index) => {
    const person = records.getRecord('person', id);
    return person.share_weight === weights[index]
      ? []
      : buildUpdateChange(person, { share_weight: weights[index] });
  });
}
