// The preview of an import, and which of its rows are ticked.

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useWorkspaceStore } from '../../contexts/WorkspaceContext';
import { getToday } from '../../domain/dates';
import { usePermissions } from '../../hooks/usePermissions';
import { buildPreview } from '../../services/import/importPreview';

/**
 * Returns the `preview` of `settings`, which is null while it is being built, with `isSelected(row)`,
 * `setSelected(rows, isSelected)` and the `selectedEntries`. A row with a warning starts unticked.
 */
export function useImportPreview(sheet, settings) {
  const store = useWorkspaceStore();
  const { canEditWedding } = usePermissions();
  const isFocused = useIsFocused();
  const [result, setResult] = useState(null);
  const [choicesByRowNumber, setChoicesByRowNumber] = useState(() => new Map());
  const preview = result?.settings === settings ? result.preview : null;

  // Rows may be saved from another screen, so the preview is built again on each return.
  useEffect(() => {
    if (!isFocused) return undefined;
    const timer = setTimeout(() => {
      const options = { records: store.getState().records, today: getToday(), canEditWedding };
      setResult({ settings, preview: buildPreview(sheet, settings, options) });
    });
    return () => clearTimeout(timer);
  }, [store, sheet, settings, canEditWedding, isFocused]);

  const isSelected = useCallback(
    (row) => choicesByRowNumber.get(row.rowNumber) ?? row.warning === null,
    [choicesByRowNumber],
  );
  const setSelected = useCallback((rows, isChosen) => {
    const newChoices = rows.map(({ rowNumber }) => [rowNumber, isChosen]);
    setChoicesByRowNumber((choices) => new Map([...choices, ...newChoices]));
  }, []);
  const selectedEntries = useMemo(
    () => preview?.rows.filter(isSelected).map(({ entry }) => entry) ?? [],
    [preview, isSelected],
  );

  return { preview, isSelected, setSelected, selectedEntries };
}
