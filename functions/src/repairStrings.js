// Makes client text storable: Firestore accepts only valid UTF-8.

import cloneDeepWith from 'lodash/cloneDeepWith';

/** Returns a copy of `value` in which each lone surrogate, such as half an emoji, is U+FFFD. */
export function repairStrings(value) {
  return cloneDeepWith(value, (item) =>
    typeof item === 'string' ? item.toWellFormed() : undefined,
  );
}
