// A vendor's contract and contact details.

import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DetailCard from '../../components/DetailCard';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { useServices } from '../../contexts/AppContext';
import { formatRupees } from '../../domain/money';
import { useNotices } from '../../hooks/useNotices';
import { formatDate } from '../../utils/dateFormats';

/** Shows only the details that are filled in, and always the contract amount. */
export default function VendorContract({ vendor }) {
  const { t } = useTranslation('vendors');
  const { copyText } = useServices();
  const { showSuccess, showFailure } = useNotices();

  function handleCopy() {
    copyText(vendor.upi_id).then(
      () => showSuccess(t('copied')),
      () => showFailure(t('copyFailed')),
    );
  }

  return (
    <Section title={t('contractSection')}>
      <DetailCard
        rows={[
          {
            label: t('fields.contractAmount'),
            value:
              vendor.contract_amount_paise > 0
                ? formatRupees(vendor.contract_amount_paise)
                : t('common:notSet'),
          },
          {
            label: t('fields.contractDate'),
            value: vendor.contract_date && formatDate(vendor.contract_date),
          },
          { label: t('fields.contact'), value: vendor.contact_note },
          { label: t('fields.phone'), value: vendor.phone },
          { label: t('fields.notes'), value: vendor.notes },
        ]}
      />
      {vendor.upi_id && (
        <RowCard>
          <ListRow
            title={vendor.upi_id}
            subtitle={t('fields.upiId')}
            action={
              <Button
                isCompact
                variant="tonal"
                icon="content-copy"
                label={t('copy')}
                aria-label={t('copyUpiId')}
                onPress={handleCopy}
              />
            }
          />
        </RowCard>
      )}
    </Section>
  );
}
