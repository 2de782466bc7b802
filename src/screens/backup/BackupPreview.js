// What a validated backup holds, shown before it is restored.

import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import DetailCard from '../../components/DetailCard';
import GradientCard from '../../components/GradientCard';
import HeadlineAmount from '../../components/HeadlineAmount';
import HeroTitle from '../../components/layout/HeroTitle';
import { formatRupees } from '../../domain/money';
import { calculateTotals } from '../../domain/totals';
import { formatDate, formatTimestamp } from '../../utils/dateFormats';

/** `backup` is the result of `readBackup`. */
export default function BackupPreview({ backup }) {
  const { t } = useTranslation('backup');
  const { records, attachments, createdAt } = backup;
  const { name, wedding_date } = records.getWorkspace();
  const totals = calculateTotals(records);
  const omittedCount = records.getTable('attachment').size - attachments.length;
  return (
    <>
      <GradientCard>
        <HeroTitle
          title={name}
          subtitle={t('restore.madeAt', { time: formatTimestamp(createdAt) })}
        />
        <HeadlineAmount label={t('common:totals.spent')} paise={totals.actualSpendPaise} />
      </GradientCard>
      {omittedCount > 0 && (
        <Banner tone="warning" message={t('omitted.files', { count: omittedCount })} />
      )}
      <DetailCard
        rows={[
          { label: t('onboarding:weddingDate'), value: wedding_date && formatDate(wedding_date) },
          { label: t('common:totals.budget'), value: formatRupees(totals.budgetPaise) },
          { label: t('common:totals.stillOwed'), value: formatRupees(totals.outstandingPaise) },
          { label: t('common:totals.cashInHand'), value: formatRupees(totals.cashBalancePaise) },
          { label: t('attachments:title'), value: String(attachments.length) },
        ]}
      />
      <Banner tone="success" title={t('restore.checked')} message={t('restore.separate')} />
    </>
  );
}
