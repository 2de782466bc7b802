// Reverses a ledger entry with a reason, then offers a prefilled form for the right entry.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import FieldMessage from '../../../components/forms/FieldMessage';
import FormScreen from '../../../components/forms/FormScreen';
import { useSheets } from '../../../components/sheets/SheetContext';
import { FORM_ROUTE_BY_ENTITY } from '../../../constants/recordRoutes';
import {
  correctionFormSchema,
  findRecordToReenter,
  listCorrectionEffects,
} from '../../../domain/corrections';
import { previewOperation } from '../../../domain/operationPreview';
import { buildOperation, buildReverseChange } from '../../../domain/operations';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useRecords, useSubmitChanges } from '../../../hooks/useWorkspace';
import { getRecordTitle } from '../../../utils/recordSummary';
import EntryHero from '../details/EntryHero';
import ReasonField from './ReasonField';
import TotalsPreview from './TotalsPreview';

/** `record` is the payment, cash entry or reimbursement to reverse. */
export default function CorrectionScreen({ record: entry }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { askConfirmation } = useSheets();
  const records = useRecords();
  const submitChanges = useSubmitChanges();
  const effects = listCorrectionEffects(records, entry).map((effect) =>
    t(`correction.effects.${effect}`),
  );
  const writes = previewOperation(
    records,
    buildOperation(buildReverseChange(entry, t('kinds.correction'))),
  );

  async function offerReentry() {
    if (!navigation.isFocused()) return;
    const source = findRecordToReenter(records, entry);
    const offer = { icon: 'playlist-edit', ...t('correction.offer', { returnObjects: true }) };
    if (source && (await askConfirmation(offer)))
      navigation.replace(FORM_ROUTE_BY_ENTITY[source.entity], { copyId: source.id });
    else navigation.goBack();
  }

  const form = useSaveForm({
    schema: correctionFormSchema,
    defaultValues: { reason: '' },
    onSave: ({ reason }) => submitChanges(buildReverseChange(entry, reason)),
    onSaved: offerReentry,
    successMessage: t('correction.done'),
  });

  return (
    <FormScreen
      form={form}
      title={t('correction.title')}
      saveLabel={t('correction.save')}
      hero={
        <EntryHero
          summary={{ title: getRecordTitle(records, entry), paise: entry.amount_paise }}
          date={entry.date}
        />
      }
    >
      {effects.length > 0 && <Banner tone="warning" message={effects.join(' ')} />}
      <ReasonField suggestionsKey="correction.reasons" autoFocus />
      <TotalsPreview title={t('correction.totals')} records={records} writes={writes} />
      <FieldMessage hint={t('correction.explanation')} />
    </FormScreen>
  );
}
