// Picks a spreadsheet and reads it.

import { useState } from 'react';
import { useServices } from '../../contexts/AppContext';
import { ImportFileError } from '../../services/import/importLimits';
import { readSpreadsheet } from '../../services/import/readSpreadsheet';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

// Providers disagree on the type of a CSV file, and a greyed-out file would not say what is wrong.
const MIME_TYPES = ['*/*'];

/**
 * Returns `pickFile()`, `readFile(document, encoding)`, `isReading` and the latest `failure`, which
 * is `{ code, details, document }`. Calls `onRead({ name, sheets })` on success.
 */
export function useImportFile(onRead) {
  const { pickDocument } = useServices();
  const [isReading, setIsReading] = useState(false);
  const [failure, setFailure] = useState(null);

  async function readFile(chosenDocument, encoding) {
    let document = chosenDocument;
    setIsReading(true);
    try {
      document ??= await pickDocument({ mimeTypes: MIME_TYPES });
      if (!document) return;
      await yieldToEventLoop();
      onRead({ name: document.name, sheets: await readSpreadsheet(document, encoding) });
    } catch (error) {
      const { code, details } = error instanceof ImportFileError ? error : { code: 'unreadable' };
      setFailure({ code, details, document });
    } finally {
      setIsReading(false);
    }
  }

  return { pickFile: () => readFile(null), readFile, isReading, failure };
}
