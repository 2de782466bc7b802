// A row of the file that is not imported, with the reason.

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import { joinDetails } from '../../utils/text';
import { shortenCell, summarizeCells } from './cellSummary';

// These rows were never entries; any other reason is a mistake that the user may want to correct.
const EXPECTED_SKIP_ICONS = {
  title: 'format-title',
  header: 'format-title',
  empty: 'minus',
  total: 'sigma',
  summary: 'sigma',
  instalment: 'call-merge',
  amountOnly: 'sigma',
  credit: 'bank-transfer-in',
};

function SkippedRow({ row: { rowNumber, cells, skipReason } }) {
  const { t } = useTranslation('import');
  const { code, value = '', ...details } = skipReason;
  const icon = EXPECTED_SKIP_ICONS[code];
  return (
    <ListRow
      accessible
      leading={
        <IconDisc size={36} icon={icon ?? 'alert-circle'} color={icon ? 'neutral' : 'error'} />
      }
      title={t(`skipReasons.${code}`, { ...details, value: shortenCell(value) })}
      subtitle={joinDetails(t('row', { rowNumber }), code !== 'empty' && summarizeCells(cells))}
    />
  );
}

/** `row` is one of the preview's `skippedRows`. */
export default memo(SkippedRow);
