// Records that a vendor returned part or all of a payment.

import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FormScreen from '../../../components/forms/FormScreen';
import HeroAmountField from '../../../components/forms/HeroAmountField';
import ModeField from '../../../components/forms/ModeField';
import SwitchField from '../../../components/forms/SwitchField';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import RowCard from '../../../components/RowCard';
import { formatRupees } from '../../../domain/money';
import { previewOperation } from '../../../domain/operationPreview';
import {
  buildRefundOperation,
  createRefundFormSchema,
  listRefundReductions,
} from '../../../domain/refunds';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useRecords, useWorkspace } from '../../../hooks/useWorkspace';
import { setFieldValue } from '../../../utils/formValues';
import { joinDetails } from '../../../utils/text';
import { describeEntry } from '../rows/entrySummary';
import ReasonField from './ReasonField';
import TotalsPreview from './TotalsPreview';

// Returns the typed amount, or 0 while it is not a valid refund of `payment`.
function useRefundPaise(payment) {
  const paise = useWatch({ name: 'amount_paise' });
  return paise > 0 && paise <= payment.amount_paise ? paise : 0;
}

function RefundedPayment({ records, payment }) {
  const { t } = useTranslation('payments');
  const form = useFormContext();
  const refundPaise = useRefundPaise(payment);
  const { appearance, title, paise } = describeEntry(records, payment);
  const handleRefundAll = () => setFieldValue(form, 'amount_paise', paise);
  return (
    <RowCard>
      <ListRow
        leading={<IconDisc {...appearance} />}
        title={title}
        trailing={
          <Button isCompact variant="tonal" label={t('refund.all')} onPress={handleRefundAll} />
        }
      >
        <AppText variant="caption" color="textSecondary">
          {refundPaise > 0
            ? t('refund.keeps', {
                amount: formatRupees(paise - refundPaise),
                total: formatRupees(paise),
              })
            : t('refund.paid', { amount: formatRupees(paise) })}
        </AppText>
      </ListRow>
    </RowCard>
  );
}

function ReductionField({ records, payment }) {
  const { t } = useTranslation('payments');
  const refundPaise = useRefundPaise(payment);
  const reductions = listRefundReductions(records, payment, refundPaise);
  if (reductions.length === 0) return null;
  const target = reductions.length > 1 ? 'both' : reductions[0].record.entity;
  return (
    <RowCard>
      <SwitchField name="lowers_contract" title={t(`refund.lower.${target}`)}>
        {refundPaise > 0 &&
          reductions.map(({ record, fromPaise, toPaise }) => (
            <AppText key={record.id} variant="caption" color="textSecondary">
              {joinDetails(
                record.label ?? t('refund.contract'),
                `${formatRupees(fromPaise)} → ${formatRupees(toPaise)}`,
              )}
            </AppText>
          ))}
      </SwitchField>
    </RowCard>
  );
}

function RefundTotals({ records, payment }) {
  const { t } = useTranslation('payments');
  const [amount_paise, mode, lowers_contract] = useWatch({
    name: ['amount_paise', 'mode', 'lowers_contract'],
  });
  const values = { amount_paise, mode, lowers_contract, reason: t('kinds.refund') };
  const writes = previewOperation(records, buildRefundOperation(records, payment, values));
  return <TotalsPreview title={t('refund.totals')} records={records} writes={writes} />;
}

/** `record` is the unreversed payment to refund. */
export default function RefundFormScreen({ record: payment }) {
  const { t } = useTranslation('payments');
  const records = useRecords();
  const submitOperation = useWorkspace((state) => state.submitOperation);
  const form = useSaveForm({
    schema: createRefundFormSchema(payment),
    defaultValues: { amount_paise: null, mode: payment.mode, reason: '', lowers_contract: false },
    onSave: (values) => submitOperation(buildRefundOperation(records, payment, values)),
    successMessage: t('common:saved'),
  });
  return (
    <FormScreen
      form={form}
      title={t('refund.title')}
      saveLabel={t('refund.save')}
      hero={<HeroAmountField label={t('refund.amount')} nextField="reason" />}
    >
      <RefundedPayment records={records} payment={payment} />
      <ModeField label={t('refund.mode')} />
      <ReasonField suggestionsKey="refund.reasons" />
      <ReductionField records={records} payment={payment} />
      <RefundTotals records={records} payment={payment} />
    </FormScreen>
  );
}
