// An expense, payment or cash entry in a list.

import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AmountText from '../../../components/AmountText';
import Badge from '../../../components/Badge';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import { formatRupees } from '../../../domain/money';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import UploadBadge from '../../attachments/UploadBadge';
import PendingBadge from '../../family/PendingBadge';

function LedgerRow({ entry, summary, balancePaise }) {
  const { t } = useTranslation('cash');
  const openRecord = useOpenRecord();
  const { appearance, title, subtitle, badge, ...amountProps } = summary;
  const hasBalance = balancePaise !== undefined;
  const badgeElement = badge && <Badge {...badge} />;
  return (
    <ListRow
      leading={<IconDisc {...appearance} />}
      title={title}
      subtitle={hasBalance && badge ? null : subtitle}
      trailing={
        <>
          <AmountText {...amountProps} />
          {hasBalance ? (
            <AmountText
              aria-label={`${t('balance')}: ${formatRupees(balancePaise)}`}
              paise={balancePaise}
              variant="caption"
              color={balancePaise < 0 ? 'error' : 'textSecondary'}
            />
          ) : (
            badgeElement
          )}
        </>
      }
      onPress={() => openRecord(entry)}
    >
      {hasBalance && badgeElement}
      <PendingBadge recordId={entry.id} />
      <UploadBadge record={entry} />
    </ListRow>
  );
}

/** `summary` comes from `describeEntry` and is compared by value. `balancePaise` adds the running balance. */
export default memo(LedgerRow, isEqual);
