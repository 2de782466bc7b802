// One record among the search results.

import { memo } from 'react';
import AmountText from '../../components/AmountText';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import PendingBadge from '../family/PendingBadge';

function SearchResultRow({ record, title, subtitle, amountPaise, isStruck, icon, color }) {
  const openRecord = useOpenRecord();
  return (
    <ListRow
      leading={<IconDisc icon={icon} color={color} />}
      title={title}
      subtitle={subtitle}
      trailing={amountPaise !== null && <AmountText paise={amountPaise} isStruck={isStruck} />}
      onPress={() => openRecord(record)}
    >
      <PendingBadge recordId={record.id} />
    </ListRow>
  );
}

/** Takes `record` and its spread `summarizeResult`, so that equal rows do not re-render. */
export default memo(SearchResultRow);
