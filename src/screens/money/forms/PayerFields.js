// Who paid, and for cash whether it was their own.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SwitchField from '../../../components/forms/SwitchField';
import RowCard from '../../../components/RowCard';
import PersonChipsField from '../../shared/PersonChipsField';

/** For a form with `mode`, `payer_id` and `is_self_funded`. */
export default function PayerFields() {
  const { t } = useTranslation('cash');
  const [mode, payerId] = useWatch({ name: ['mode', 'payer_id'] });
  return (
    <>
      <PersonChipsField />
      {mode === 'cash' && payerId && (
        <RowCard>
          <SwitchField name="is_self_funded" title={t('ownPocket')} subtitle={t('ownPocketHint')} />
        </RowCard>
      )}
    </>
  );
}
