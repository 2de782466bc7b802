// A form field that shows every relative as a chip: "Paid by" unless told otherwise.

import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField';
import { useField } from '../../components/forms/useField';
import { useRecordPicker } from '../../hooks/useRecordPicker';
import { useRecords } from '../../hooks/useWorkspace';
import { listSortedRecords } from '../../utils/recordOptions';

/** A trashed person stays in the row while selected. */
export default function PersonChipsField({ name = 'payer_id', label, isOptional = true, hint }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { createRecord } = useRecordPicker();
  const { value, setValue } = useField(name);
  const people = listSortedRecords(records, 'person', value);

  async function handleAdd() {
    const choice = await createRecord('person');
    if (choice) setValue(choice.value);
  }

  return (
    <ChoiceField
      name={name}
      label={label ?? t('fields.paidBy')}
      hint={hint}
      options={people.map((person) => ({ value: person.id, label: person.name }))}
      isOptional={isOptional}
      action={{ icon: 'plus', label: t('create.person'), onPress: handleAdd }}
    />
  );
}
