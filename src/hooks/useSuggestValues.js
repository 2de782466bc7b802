// Prefills the fields of a form without overwriting what the user has entered.

import { useEffect, useState } from 'react';
import { setFieldValue } from '../utils/formValues';

/**
 * Returns `suggestValues(values)`, which sets each field that is empty or holds an earlier
 * suggestion. The initial values of `enteredFieldNames` count as entered by the user.
 */
export function useSuggestValues(form, enteredFieldNames) {
  const { watch, getValues } = form;
  const [enteredNames] = useState(() => new Set(enteredFieldNames));

  useEffect(() => {
    // An edit in a field has the type `change`; a call of `setValue` has none.
    const subscription = watch((_, { name, type }) => type === 'change' && enteredNames.add(name));
    return () => subscription.unsubscribe();
  }, [watch, enteredNames]);

  return function suggestValues(values) {
    for (const [name, value] of Object.entries(values)) {
      if (getValues(name) === null) enteredNames.delete(name);
      if (!enteredNames.has(name)) setFieldValue(form, name, value);
    }
  };
}
