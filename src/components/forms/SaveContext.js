// Lets a field submit the form that it is in.

import { createContext } from 'react';

/** Holds the form's `handleSave`. */
export const SaveContext = createContext(null);
