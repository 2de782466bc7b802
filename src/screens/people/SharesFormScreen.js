// Edits everyone's agreed share at once, with the resulting percentages and amounts.

import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import FormScreen from '../../components/forms/FormScreen';
import HeadlineAmount from '../../components/HeadlineAmount';
import ProgressBar from '../../components/ProgressBar';
import RowCard from '../../components/RowCard';
import { calculateContributions } from '../../domain/contributions';
import { buildShareChanges, sharesFormSchema, weightSchema } from '../../domain/peopleForms';
import { splitByWeights } from '../../domain/settlement';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useRecords, useSubmitChanges } from '../../hooks/useWorkspace';
import { listSortedRecords } from '../../utils/recordOptions';
import { getPersonColor } from './peopleAppearance';
import ShareRow from './ShareRow';

function ShareFields({ records, people, totalPaise }) {
  const weights = useWatch({ name: 'weights' }).map((value) =>
    v.parse(v.fallback(weightSchema, 0), value),
  );
  const totalWeight = sum(weights);
  const shares = totalWeight > 0 ? splitByWeights(totalPaise, weights) : [];
  const colors = people.map((person) => getPersonColor(records, person));
  return (
    <>
      <ProgressBar
        parts={weights.map((value, index) => ({ value, color: colors[index] }))}
        total={totalWeight}
        height={12}
      />
      <RowCard>
        {people.map((person, index) => (
          <ShareRow
            key={person.id}
            name={`weights.${index}`}
            nextField={index + 1 < people.length ? `weights.${index + 1}` : undefined}
            person={person}
            color={colors[index]}
            fraction={totalWeight > 0 ? weights[index] / totalWeight : 0}
            sharePaise={shares[index] ?? 0}
          />
        ))}
      </RowCard>
    </>
  );
}

/** Saves only the shares that differ from the stored ones. */
export default function SharesFormScreen() {
  const { t } = useTranslation('people');
  const records = useRecords();
  const submitChanges = useSubmitChanges();
  const [people] = useState(() => listSortedRecords(records, 'person'));
  const totalPaise = sumBy(calculateContributions(records).people, 'contributionPaise');

  async function saveShares({ weights }) {
    const changes = buildShareChanges(records, people, weights);
    if (changes.length > 0) await submitChanges(...changes);
  }

  const form = useSaveForm({
    schema: sharesFormSchema,
    defaultValues: { weights: people.map((person) => person.share_weight || null) },
    onSave: saveShares,
    successMessage: t('common:saved'),
  });

  function setAllWeights(weight) {
    for (const index of people.keys())
      form.setValue(`weights.${index}`, weight, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      form={form}
      title={t('shares.title')}
      saveLabel={t('shares.save')}
      hero={<HeadlineAmount label={t('shares.total')} paise={totalPaise} align="center" />}
    >
      <AppText variant="caption" color="textSecondary">
        {t('shares.hint')}
      </AppText>
      <ChipRow>
        <Chip icon="equal" label={t('shares.equal')} onPress={() => setAllWeights(1)} />
        <Chip icon="close" label={t('shares.clear')} onPress={() => setAllWeights(null)} />
      </ChipRow>
      <ShareFields records={records} people={people} totalPaise={totalPaise} />
    </FormScreen>
  );
}
