// A sortable, virtualised table of records.

import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../src/components/Card';
import { MIN_FULL_TABLE_WIDTH } from './columns';
import TableHeader from './TableHeader';
import TableRow from './TableRow';
import { getNextSort, sortItems } from './tableSort';
import { useVisibleRows } from './useVisibleRows';

const ROW_HEIGHT = 58;

/**
 * @typedef {object} Column
 * @property {string} key
 * @property {string} label
 * @property {string} type title, text, date, progress, amount or secondaryAmount.
 * @property {Function} getValue Returns the item's value to show and sort by, or null.
 * @property {number} [minTableWidth] The column is left out of a narrower table.
 */

/**
 * `describeItem(item, isCompact)` returns `{ record, appearance, title, subtitle?, badge?,
 * amountProps?, secondaryPaise? }` for a rendered row. Memoise `items` and `columns`.
 */
export default function DataTable({ label, items, columns, describeItem, isSortable = true }) {
  const tableRef = useRef(null);
  const [width, setWidth] = useState(null);
  const [sort, setSort] = useState(null);
  const { bodyRef, startIndex, endIndex } = useVisibleRows(ROW_HEIGHT);
  const visibleColumns = columns.filter(({ minTableWidth = 0 }) => width >= minTableWidth);

  const sortedItems = useMemo(() => {
    const column = columns.find(({ key }) => key === sort?.key);
    if (!column) return items;
    // `items` are newest first, and a running balance must also read in order within one day.
    const isOldestFirst = column.type === 'date' && sort.direction === 'ascending';
    return sortItems(isOldestFirst ? [...items].reverse() : items, column.getValue, sort.direction);
  }, [items, columns, sort]);

  // `onLayout` first fires after a paint, which would show the wrong columns for one frame.
  const measureWidth = () => setWidth(tableRef.current?.offsetWidth);
  useLayoutEffect(measureWidth, []);

  function handleSort(column) {
    setSort(getNextSort(sort, column));
    if (tableRef.current.getBoundingClientRect().top < 0) tableRef.current.scrollIntoView();
  }

  function renderRow(item, offset) {
    const summary = describeItem(item, width < MIN_FULL_TABLE_WIDTH);
    const buildCell = ({ key, type, getValue }) => ({ key, type, value: getValue(item) ?? null });
    return (
      <TableRow
        key={summary.record.id}
        summary={summary}
        cells={visibleColumns.map(buildCell)}
        rowIndex={startIndex + offset + 2}
        height={ROW_HEIGHT}
      />
    );
  }

  const bodyStyle = {
    height: items.length * ROW_HEIGHT,
    paddingTop: Math.min(startIndex, items.length) * ROW_HEIGHT,
  };
  return (
    <Card
      ref={tableRef}
      role="table"
      aria-label={label}
      aria-rowcount={items.length + 1}
      onLayout={measureWidth}
      style={styles.table}
    >
      <TableHeader columns={visibleColumns} sort={sort} onSort={isSortable && handleSort} />
      <View ref={bodyRef} role="rowgroup" style={bodyStyle}>
        {width > 0 && sortedItems.slice(startIndex, endIndex).map(renderRow)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Unlike `hidden`, `clip` rounds the corners without detaching the sticky header from the page.
  table: { padding: 0, gap: 0, overflow: 'clip', overflowAnchor: 'none' },
});
