// Chooses a category, event, person or vendor in a sheet, creating a missing one in place.

import { useTranslation } from 'react-i18next';
import { useSheets } from '../components/sheets/SheetContext';
import { NONE_APPEARANCE } from '../constants/appearance';
import { useServices } from '../contexts/AppContext';
import { useWorkspaceStore } from '../contexts/WorkspaceContext';
import { buildCreateChange } from '../domain/operations';
import { listRecordOptions } from '../utils/recordOptions';
import { normalizeText } from '../utils/text';
import { useNotices } from './useNotices';
import { usePermissions } from './usePermissions';
import { useSubmitChanges } from './useWorkspace';

/** `pickRecord` and `createRecord` resolve to `{ value }` holding the record's id, or to null when cancelled. */
export function useRecordPicker() {
  const { t } = useTranslation();
  const { askText, chooseOption } = useSheets();
  const { createId } = useServices();
  const { runSave } = useNotices();
  const { canEditEntity } = usePermissions();
  const store = useWorkspaceStore();
  const submitChanges = useSubmitChanges();

  async function createRecord(entity, suggestedName) {
    const name = await askText({
      title: t(`create.${entity}`),
      label: t('fields.name'),
      value: suggestedName,
      confirmLabel: t('actions.add'),
    });
    if (!name) return null;
    const { records } = store.getState();
    const existingOption = listRecordOptions(records, entity).find(
      ({ label }) => normalizeText(label) === normalizeText(name),
    );
    if (existingOption) return existingOption;

    const category = entity === 'vendor' ? await pickRecord('category') : {};
    if (!category) return null;
    const change = buildCreateChange(entity, createId(), {
      name,
      category_id: category.value,
      sort: records.getTable(entity).size,
    });
    return (await runSave(() => submitChanges(change))) ? { value: change.id } : null;
  }

  async function pickRecord(
    entity,
    { title = t(`entities.${entity}`), selectedId = null, isOptional } = {},
  ) {
    const noneOption = { value: null, label: t('none'), ...NONE_APPEARANCE };
    const choice = await chooseOption({
      title,
      options: [
        ...(isOptional ? [noneOption] : []),
        ...listRecordOptions(store.getState().records, entity),
      ],
      selectedValue: selectedId,
      createLabel: canEditEntity(entity) && t(`create.${entity}`),
    });
    return choice?.isCreate ? createRecord(entity, choice.query) : choice;
  }

  return { pickRecord, createRecord };
}
