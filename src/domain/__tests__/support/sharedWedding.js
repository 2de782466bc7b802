// The worked example of settling up.

import { createWeddingBuilder } from '../../../../dev/weddingBuilder';

const CONTRIBUTORS = [
  { name: 'Papa', share_weight: 50, amount_paise: 60_000_00 },
  { name: 'Chachaji', share_weight: 50, amount_paise: 20_000_00 },
  { name: 'Mamaji', share_weight: 0, amount_paise: 20_000_00 },
];

/** Returns a builder in which each of CONTRIBUTORS has paid one expense. */
export function buildSharedWedding() {
  const builder = createWeddingBuilder();
  for (const { amount_paise, ...person } of CONTRIBUTORS)
    builder.createRecord('expense', {
      payer_id: builder.createRecord('person', person).id,
      amount_paise,
    });
  return builder;
}
