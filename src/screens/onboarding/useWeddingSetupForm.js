// The state of the setup form: wedding details, chosen functions and suggested categories.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  COMMON_EVENTS,
  DEFAULT_CATEGORIES,
  setupFormSchema,
  suggestCategoryBudgets,
  suggestEventDate,
} from '../../domain/weddingSetup';
import { useApp } from '../../hooks/useApp';
import { useSaveForm } from '../../hooks/useSaveForm';

const DEFAULT_VALUES = {
  name: '',
  budget_paise: null,
  wedding_date: null,
  owner_name: '',
  eventKeys: ['haldi', 'sangeet', 'wedding', 'reception'],
  categoryEdits: {},
};

/** Returns the `form`, and the `categories` as they would be created now, each with `isIncluded`. */
export function useWeddingSetupForm() {
  const { t } = useTranslation('onboarding');
  const createWedding = useApp((state) => state.createWedding);

  function listCategories(budgetPaise, categoryEdits) {
    const suggestedBudgets = suggestCategoryBudgets(budgetPaise || 0);
    return DEFAULT_CATEGORIES.map(({ appearance }, index) => ({
      appearance,
      name: t(`categories:names.${appearance}`),
      budget_paise: suggestedBudgets[index],
      isIncluded: true,
      ...categoryEdits[appearance],
    }));
  }

  function saveWedding({ eventKeys, categoryEdits, owner_name, ...details }, workspaceId) {
    return createWedding(workspaceId, {
      ...details,
      owner_name: owner_name ?? t('defaultOwnerName'),
      categories: listCategories(details.budget_paise, categoryEdits).filter(
        ({ isIncluded }) => isIncluded,
      ),
      events: COMMON_EVENTS.filter(({ key }) => eventKeys.includes(key)).map(
        ({ key, dayOffset }) => ({
          name: t(`events.${key}`),
          date: suggestEventDate(details.wedding_date, dayOffset),
        }),
      ),
    });
  }

  const form = useSaveForm({
    schema: setupFormSchema,
    defaultValues: DEFAULT_VALUES,
    onSave: saveWedding,
    onSaved: null,
  });
  const [budgetPaise, categoryEdits] = useWatch({
    control: form.control,
    name: ['budget_paise', 'categoryEdits'],
  });
  return { form, categories: listCategories(budgetPaise, categoryEdits) };
}
