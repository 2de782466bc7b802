// The filter state of a list.

import { useState } from 'react';

/** Returns `filters`, `setFilter(name, value)` and `clearFilters()`, which restores `emptyFilters`. */
export function useFilters(emptyFilters, initialFilters = emptyFilters) {
  const [filters, setFilters] = useState(initialFilters);
  return {
    filters,
    setFilter: (name, value) => setFilters((previous) => ({ ...previous, [name]: value })),
    clearFilters: () => setFilters(emptyFilters),
  };
}
