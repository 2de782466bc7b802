// The state of the setup form: wedding details, chosen functions and suggested categories.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { addDays } from '../../domain/dates';
import { workspaceSchema } from '../../domain/entities/workspace';
import { allowNull, nameSchema } from '../../domain/fieldSchemas';
import {
  COMMON_EVENTS,
  DEFAULT_CATEGORIES,
  suggestCategoryBudgets,
} from '../../domain/weddingSetup';
import { useApp } from '../../hooks/useApp';
import { useSaveForm } from '../../hooks/useSaveForm';

const setupSchema = workspaceSchema.extend({
  owner_name: allowNull(nameSchema),
  eventKeys: z.array(z.string()),
  // What the user changed in each default category, by its `appearance`.
  categoryEdits: z.looseObject({}),
});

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
          date:
            details.wedding_date && dayOffset !== null
              ? addDays(details.wedding_date, dayOffset)
              : null,
        }),
      ),
    });
  }

  const form = useSaveForm({
    schema: setupSchema,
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
