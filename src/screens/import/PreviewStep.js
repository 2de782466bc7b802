// The third step of an import: every row as it will be saved, or with the reason that it is skipped.

import partition from 'lodash/partition';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Hero from '../../components/layout/Hero';
import StackScreen from '../../components/layout/StackScreen';
import LoadingState from '../../components/LoadingState';
import RecordList from '../../components/RecordList';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import ImportTotals from './ImportTotals';
import PreviewNotices from './PreviewNotices';
import PreviewRow from './PreviewRow';
import SkippedRow from './SkippedRow';
import StepHeading from './StepHeading';
import { useImportPreview } from './useImportPreview';

function groupRowsByTab(preview) {
  const [toCheck, ready] = partition(preview?.rows, 'warning');
  return { ready, toCheck, skipped: preview?.skippedRows ?? [] };
}

/** Calls `onConfirm({ kind, entries, unselectedCount, skippedCount })`. */
export default function PreviewStep({ file, settings, onChange, onConfirm }) {
  const { t } = useTranslation('import');
  const { kind, sheetIndex } = settings;
  const selection = useImportPreview(file.sheets[sheetIndex], settings);
  const { preview, isSelected, setSelected, selectedEntries: entries } = selection;
  const [chosenTab, setChosenTab] = useState(null);

  const rowsByTab = useMemo(() => groupRowsByTab(preview), [preview]);
  const tabs = Object.keys(rowsByTab).filter((name) => rowsByTab[name].length > 0);
  const tab = tabs.includes(chosenTab) ? chosenTab : (tabs[0] ?? 'ready');
  const rows = rowsByTab[tab];
  const sections = useMemo(() => [{ key: tab, items: rows }], [tab, rows]);
  const tabOptions = tabs.map((value) => ({
    value,
    label: t(`preview.tabs.${value}`, { count: rowsByTab[value].length }),
  }));
  const isAllSelected = rows.every(isSelected);
  const selectAllAction = tab !== 'skipped' && {
    label: t(isAllSelected ? 'preview.untickAll' : 'preview.tickAll'),
    onPress: () => setSelected(rows, !isAllSelected),
  };

  function handleConfirm() {
    const unselectedCount = preview.rows.length - entries.length;
    onConfirm({ kind, entries, unselectedCount, skippedCount: preview.skippedRows.length });
  }

  function renderRow(row) {
    if (!row.entry) return <SkippedRow row={row} />;
    return <PreviewRow row={row} kind={kind} isSelected={isSelected(row)} onChange={setSelected} />;
  }

  const header = tabs.length > 0 && (
    <>
      <PreviewNotices
        notices={preview.notices}
        entries={entries}
        settings={settings}
        onChange={onChange}
      />
      {tabs.length > 1 && (
        <SegmentedControl
          label={t('preview.tabsLabel')}
          options={tabOptions}
          value={tab}
          onChange={setChosenTab}
        />
      )}
    </>
  );
  const confirmButton = preview && (
    <Button
      label={
        entries.length > 0
          ? t(`kinds.${kind}.confirm`, { count: entries.length })
          : t('preview.nothingTicked')
      }
      isDisabled={entries.length === 0}
      onPress={handleConfirm}
    />
  );

  return (
    <StackScreen isGradient title={t(`kinds.${kind}.title`)} footer={confirmButton}>
      <RecordList
        sections={sections}
        renderSectionHeader={() => (
          <Section title={t(`preview.headings.${tab}`)} action={selectAllAction} />
        )}
        getKey={({ rowNumber }) => String(rowNumber)}
        renderRow={renderRow}
        hero={
          <Hero>
            <StepHeading stepNumber={3} fileName={file.name} />
            {preview && <ImportTotals kind={kind} entries={entries} />}
          </Hero>
        }
        header={header}
        empty={
          preview ? (
            <EmptyState
              icon="table-off"
              title={t('preview.empty.title')}
              message={t('preview.empty.message')}
            />
          ) : (
            <LoadingState message={t('preview.loading')} />
          )
        }
      />
    </StackScreen>
  );
}
