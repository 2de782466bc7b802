// Asks for the owner's name before relatives can see the default one.

import { useTranslation } from 'react-i18next';
import { useSheets } from '../../../components/sheets/SheetContext';
import { buildUpdateChange } from '../../../domain/operations';
import { useNotices } from '../../../hooks/useNotices';
import { useCurrentPerson, useSubmitChanges } from '../../../hooks/useWorkspace';
import { LANGUAGE_NAMES } from '../../../i18n';

/** Returns `ensureOwnerName()`, which resolves to false when the prompt is dismissed or the save fails. */
export function useOwnerNamePrompt() {
  const { t } = useTranslation('onboarding');
  const { askText } = useSheets();
  const { runSave } = useNotices();
  const submitChanges = useSubmitChanges();
  const owner = useCurrentPerson();

  return async function ensureOwnerName() {
    const defaultNames = Object.keys(LANGUAGE_NAMES).map((lng) => t('defaultOwnerName', { lng }));
    if (!defaultNames.includes(owner?.name)) return true;
    const name = await askText({
      title: t('family:move.nameQuestion'),
      label: t('yourName'),
      confirmLabel: t('common:actions.continue'),
    });
    return Boolean(name) && runSave(() => submitChanges(buildUpdateChange(owner, { name })));
  };
}
