// The gift book's filter state and the gifts that match it.

import { useMemo } from 'react';
import { summarizeGifts } from '../../../domain/registerTotals';
import { useFilters } from '../../../hooks/useFilters';
import { useRecords } from '../../../hooks/useWorkspace';
import { groupByDay } from '../../../utils/daySections';
import { createGiftMatcher } from '../../../utils/giftSearch';

const NO_FILTERS = { query: '', eventId: null, type: null };

/** Returns the matching `gifts`, newest first, also as day `sections`, and their `summary`. */
export function useGiftList() {
  const records = useRecords();
  const allGifts = records.listActive('gift');
  const { filters, ...filterActions } = useFilters(NO_FILTERS);
  // Sorted before filtering, so that typing a query sorts nothing.
  const allSections = useMemo(() => groupByDay(allGifts), [allGifts]);
  const sections = useMemo(() => {
    const isMatch = createGiftMatcher(filters);
    return allSections.map(({ key, items }) => ({ key, items: items.filter(isMatch) }));
  }, [allSections, filters]);
  const gifts = useMemo(() => sections.flatMap(({ items }) => items), [sections]);

  return {
    records,
    gifts,
    sections,
    summary: summarizeGifts(gifts),
    hasGifts: allGifts.length > 0,
    filters,
    ...filterActions,
  };
}
