// A virtualised list whose rows are drawn as cards, optionally in sections.

import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import { useShell } from './layout/ShellContext';
import { useBottomInset } from './layout/useBottomInset';
import { useGutterProps } from './layout/useGutterProps';

const FLOATING_BUTTON_CLEARANCE = 84;
// FlashList otherwise holds the first visible row in place, which hides a row added above it.
const SCROLL_ANCHORING = { disabled: true };

function getRecordId(item) {
  return item.id;
}

function flattenSections(sections, hasHeaders) {
  const cells = [];
  for (const section of sections) {
    if (hasHeaders && section.items.length > 0) cells.push({ type: 'header', section });
    section.items.forEach((item, index) => cells.push({ type: 'row', section, item, index }));
  }
  return cells;
}

function RowFrame({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

/**
 * Takes `items`, or `sections` of `{ key, items }` with `renderSectionHeader`; memoise either.
 * `renderRow(item)` should return a memoised component, so that a save re-renders only its own row.
 * `hero` (edge to edge) and `header` (padded) scroll with the rows; `empty` replaces the rows.
 * `hasSeparateCards` draws each row as its own card.
 */
export default function RecordList({
  items,
  sections,
  renderRow,
  renderSectionHeader,
  getKey = getRecordId,
  hero,
  header,
  empty,
  footer,
  hasSeparateCards,
}) {
  const cells = useMemo(
    () => flattenSections(sections ?? [{ items }], Boolean(sections)),
    [sections, items],
  );
  const paddingBottom = useBottomInset() + FLOATING_BUTTON_CLEARANCE;
  const { frames } = useShell();
  const SummaryColumns = hero && frames?.SummaryColumns;
  const gutterProps = useGutterProps();
  const { style, contentContainerStyle } = SummaryColumns ? {} : gutterProps;

  function renderCell({ item: { type, section, item, index } }) {
    if (type === 'header') return <View style={styles.cell}>{renderSectionHeader(section)}</View>;
    return (
      <RowFrame
        isFirst={hasSeparateCards || index === 0}
        isLast={hasSeparateCards || index === section.items.length - 1}
      >
        {renderRow(item)}
      </RowFrame>
    );
  }

  const summary = (
    <>
      {hero}
      {header && <View style={[styles.cell, styles.block]}>{header}</View>}
    </>
  );
  const list = (
    <FlashList
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) =>
        cell.type === 'header' ? `section/${cell.section.key}` : getKey(cell.item)
      }
      getItemType={(cell) => cell.type}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={style}
      contentContainerStyle={{ paddingBottom, ...contentContainerStyle }}
      ListHeaderComponent={SummaryColumns ? null : summary}
      ListEmptyComponent={<View style={styles.cell}>{empty}</View>}
      ListFooterComponent={
        footer ? <View style={[styles.cell, styles.block]}>{footer}</View> : null
      }
    />
  );
  return SummaryColumns ? <SummaryColumns summary={summary}>{list}</SummaryColumns> : list;
}

const styles = StyleSheet.create({
  cell: { marginHorizontal: SPACING.screen },
  block: { gap: SPACING.md, paddingBottom: SPACING.md },
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    marginBottom: SPACING.md,
  },
  divider: { marginHorizontal: SPACING.lg },
});
