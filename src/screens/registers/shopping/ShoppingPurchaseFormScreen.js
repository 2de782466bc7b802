// Ticks a shopping item with its cost, or changes the cost of a bought one.

import pick from 'lodash/pick';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import FieldMessage from '../../../components/forms/FieldMessage';
import FormScreen from '../../../components/forms/FormScreen';
import HeroAmountField from '../../../components/forms/HeroAmountField';
import { SPENDING_FIELD_NAMES } from '../../../domain/fieldSchemas';
import { formatRupees } from '../../../domain/money';
import { buildOperation } from '../../../domain/operations';
import { buildPurchaseChange, purchaseFormSchema } from '../../../domain/shoppingPurchase';
import { useOpenedVersion } from '../../../hooks/useOpenedVersion';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useSpendingDefaults } from '../../../hooks/useSpendingDefaults';
import { useRecords, useSubmitChanges } from '../../../hooks/useWorkspace';
import { setFieldValue } from '../../../utils/formValues';
import { getRecordName } from '../../../utils/recordSummary';
import { usePendingAttachments } from '../../attachments/usePendingAttachments';
import SpendingFields from '../SpendingFields';

/** `record` is the item. Its estimate is offered, never prefilled, so that it is not saved as a cost unnoticed. */
export default function ShoppingPurchaseFormScreen({ record: item }) {
  const { t } = useTranslation('shopping');
  const records = useRecords();
  const submitChanges = useSubmitChanges();
  const pendingAttachments = usePendingAttachments();
  const { spendingDefaults, rememberSpending } = useSpendingDefaults();
  const expense = records.getRecord('expense', item.expense_id);
  const list = records.getRecord('shopping_list', item.list_id);
  const openedItem = useOpenedVersion(item);
  const openedExpense = useOpenedVersion(expense);
  // An item that another phone has unticked meanwhile is bought anew.
  const buildChange = (values) =>
    item.bought
      ? buildPurchaseChange(openedItem, values, openedExpense)
      : buildPurchaseChange(item, values);

  async function savePurchase(values) {
    await submitChanges(
      buildChange(values),
      ...(await pendingAttachments.buildChanges('shopping_item', item.id)),
    );
    if (!expense) rememberSpending(values);
  }

  const form = useSaveForm({
    schema: purchaseFormSchema,
    defaultValues: {
      ...spendingDefaults,
      ...pick(expense, SPENDING_FIELD_NAMES),
      actual_paise: item.actual_paise,
    },
    onSave: savePurchase,
    successMessage: t('common:saved'),
    hasUnsavedInput: pendingAttachments.hasFiles,
  });
  const costPaise = useWatch({ control: form.control, name: 'actual_paise' });
  const category = getRecordName(records, 'category', (expense ?? list).category_id);
  const handleUseEstimate = () => setFieldValue(form, 'actual_paise', item.est_paise);

  return (
    <FormScreen
      form={form}
      title={item.name}
      saveLabel={t(item.bought ? 'purchase.saveCost' : 'purchase.markBought')}
      hero={<HeroAmountField name="actual_paise" label={t('purchase.cost')} />}
    >
      <FieldMessage
        hint={t(costPaise === null ? 'purchase.withoutCost' : 'purchase.withCost', { category })}
      />
      {item.est_paise > 0 && (
        <ChipRow>
          <Chip
            label={t('purchase.useEstimate', { amount: formatRupees(item.est_paise) })}
            isSelected={costPaise === item.est_paise}
            onPress={handleUseEstimate}
          />
        </ChipRow>
      )}
      <SpendingFields
        buildPreview={(values) => buildOperation(buildChange(values))}
        pendingAttachments={pendingAttachments}
      />
    </FormScreen>
  );
}
