// Adds items to a shopping list, or edits one.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AmountField from '../../../components/forms/AmountField';
import FormScreen from '../../../components/forms/FormScreen';
import NumberField from '../../../components/forms/NumberField';
import TextField from '../../../components/forms/TextField';
import RowCard from '../../../components/RowCard';
import SwitchRow from '../../../components/SwitchRow';
import TileRow from '../../../components/TileRow';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useWorkspace } from '../../../hooks/useWorkspace';
import AttachmentField from '../../attachments/AttachmentField';
import { usePendingAttachments } from '../../attachments/usePendingAttachments';
import PersonChipsField from '../../shared/PersonChipsField';
import UnavailableScreen from '../../shared/UnavailableScreen';

/** `record` is the item to edit; a new item belongs to `params.listId`. */
export default function ShoppingItemFormScreen({ record, params }) {
  const { t } = useTranslation('shopping');
  const navigation = useNavigation();
  const list = useWorkspace(({ records }) =>
    records.getRecord('shopping_list', record?.list_id ?? params.listId),
  );
  const pendingAttachments = usePendingAttachments();
  const [isAddingSeveral, setIsAddingSeveral] = useState(false);
  const defaultValues = {
    list_id: params.listId,
    name: '',
    qty: 1,
    est_paise: null,
    assignee_id: null,
  };
  const form = useRecordForm({
    entity: 'shopping_item',
    record,
    defaultValues,
    pendingAttachments,
    onSaved: handleSaved,
  });

  function handleSaved(id, { assignee_id }) {
    if (isAddingSeveral) {
      pendingAttachments.clearFiles();
      form.setFocus('name');
      form.startNextRecord({ ...defaultValues, assignee_id });
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!list) return <UnavailableScreen reason="missingRecord" />;
  return (
    <FormScreen
      form={form}
      title={t(record ? 'item.edit' : 'item.add')}
      saveLabel={t(isAddingSeveral ? 'gifts:saveAndNext' : 'item.save')}
    >
      <TextField name="name" label={t('item.name')} autoFocus nextField="qty" />
      <TileRow minCellWidth={130}>
        <NumberField
          name="qty"
          label={t('item.quantity')}
          selectTextOnFocus
          nextField="est_paise"
        />
        <AmountField name="est_paise" label={t('item.estimate')} hint={t('item.estimateHint')} />
      </TileRow>
      <PersonChipsField name="assignee_id" label={t('item.assignee')} />
      <AttachmentField pendingAttachments={pendingAttachments} />
      {!record && (
        <RowCard>
          <SwitchRow
            title={t('item.addSeveral')}
            isOn={isAddingSeveral}
            onChange={setIsAddingSeveral}
          />
        </RowCard>
      )}
    </FormScreen>
  );
}
