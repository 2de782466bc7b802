// A row of the file as it will be saved, with its checkbox.

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AmountText from '../../components/AmountText';
import Badge from '../../components/Badge';
import SelectableRow from '../../components/SelectableRow';
import { formatRupees } from '../../domain/money';
import { listEntryLinks } from '../../services/import/importPreview';
import { formatDate } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import { shortenCell } from './cellSummary';

function describeImportEntry(t, kind, entry) {
  const { date, links } = entry;
  const linkNames = listEntryLinks(entry).map(({ name }) => name);
  if (kind === 'gift')
    return joinDetails(entry.description, entry.relation, ...linkNames, formatDate(date));
  if (kind === 'expense') {
    const { category, payer, vendor, event } = links;
    const refundNote = entry.isRefunded && t('preview.afterRefund');
    return [
      joinDetails(formatDate(date), category.name, event?.name),
      joinDetails(refundNote, t(`common:modes.${entry.mode}`), payer?.name, vendor?.name),
    ].join('\n');
  }
  const { advancePaise, payments, dues } = entry;
  const paidValues = { amount: formatRupees(advancePaise), paymentCount: payments.length };
  return joinDetails(
    ...linkNames,
    advancePaise > 0 && t(payments.length > 1 ? 'preview.payments' : 'preview.advance', paidValues),
    ...dues.map((due) =>
      t('preview.due', { amount: formatRupees(due.paise), date: formatDate(due.date) }),
    ),
  );
}

function describeWarning(t, { code, title = '', paise = 0, rowNumber }) {
  return t(`warnings.${code}`, {
    title: shortenCell(title),
    amount: formatRupees(paise),
    rowNumber,
  });
}

function PreviewRow({ row, kind, isSelected, onChange }) {
  const { t } = useTranslation('import');
  const { entry, warning } = row;
  return (
    <SelectableRow
      role="checkbox"
      isChecked={isSelected}

      title={entry.title}
      subtitle={describeImportEntry(t, kind, entry)}
      trailing={
        entry.amountPaise > 0 && (
          <AmountText paise={entry.amountPaise} color={isSelected ? 'text' : 'textSecondary'} />
        )
      }
      onPress={() => onChange([row], !isSelected)}
    >
      {warning && <Badge tone="warning" icon="alert-outline" label={describeWarning(t, warning)} />}
    </SelectableRow>
  );
}

/** Calls `onChange([row], isSelected)`. */
export default memo(PreviewRow);
