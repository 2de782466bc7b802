// The two answers to a stored pair of duplicate advances.

import { useTranslation } from 'react-i18next';
import { useSheets } from '../../../components/sheets/SheetContext';
import { MODE_ICONS } from '../../../constants/appearance';
import { useServices } from '../../../contexts/AppContext';
import { listCorrectionEffects } from '../../../domain/corrections';
import { formatRupees } from '../../../domain/money';
import { buildCreateChange, buildReverseChange } from '../../../domain/operations';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useNotices } from '../../../hooks/useNotices';
import { useSubmitChanges } from '../../../hooks/useWorkspace';
import { formatTimestamp } from '../../../utils/dateFormats';
import { getActorName } from '../../../utils/errorMessages';
import { joinDetails } from '../../../utils/text';
import AdvanceCard from './AdvanceCard';
import { describeAdvance } from './advanceSummary';

function buildAdvanceOption(records, advance, t) {
  const { id, mode, created_by, created_at } = advance.firstPayment;
  const { title, subtitle } = describeAdvance(records, advance);
  const author = t('duplicate.enteredBy', {
    name: getActorName(records, created_by),
    time: formatTimestamp(created_at),
  });
  return {
    value: id,
    label: joinDetails(formatRupees(advance.amountPaise), title),
    subtitle: joinDetails(subtitle, author),
    icon: MODE_ICONS[mode],
    advance,
  };
}

/** Returns `confirmBoth()` and `reverseOne()` for one result of `listUnconfirmedDuplicates`. */
export function useDuplicateResolution(records, { vendorId, advances }) {
  const { t } = useTranslation('payments');
  const { askConfirmation, chooseOption } = useSheets();
  const { createId } = useServices();
  const { runSave } = useNotices();
  const submitChanges = useSubmitChanges();
  const { runAction } = useExclusiveAction();

  async function saveConfirmation() {
    const change = buildCreateChange('advance_confirmation', createId(), {
      vendor_id: vendorId,
      payment_ids: advances.flatMap(({ payments }) => payments.map(({ id }) => id)),
    });
    await runSave(() => submitChanges(change), t('duplicate.kept'));
  }

  async function reverseOne() {
    const options = advances.map((advance) => buildAdvanceOption(records, advance, t));
    const choice = await chooseOption({ title: t('duplicate.choose'), options });
    if (!choice) return;
    const { payments } = choice.advance;
    const effects = new Set(payments.flatMap((payment) => listCorrectionEffects(records, payment)));
    const sentences = [...effects].map((effect) => t(`correction.effects.${effect}`));
    const isConfirmed = await askConfirmation({
      tone: 'error',
      icon: 'undo-variant',
      title: t('duplicate.reverseTitle'),
      message: [t('correction.explanation'), ...sentences].join(' '),
      details: <AdvanceCard records={records} advances={[choice.advance]} />,
      confirmLabel: t('correction.save'),
    });
    if (!isConfirmed) return;
    const changes = payments.map((payment) =>
      buildReverseChange(payment, t('correction.reasons.duplicate')),
    );
    await runSave(() => submitChanges(...changes), t('correction.done'));
  }

  return { confirmBoth: () => runAction('confirm', saveConfirmation), reverseOne };
}
