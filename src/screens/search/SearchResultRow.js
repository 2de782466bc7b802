// One record among the search results.

import { memo } from 'react';
import SummaryRow from '../../components/SummaryRow';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import PendingBadge from '../family/PendingBadge';

function SearchResultRow({ record, ...summary }) {
  const openRecord = useOpenRecord();
  return (
    <SummaryRow {...summary} onPress={() => openRecord(record)}>
      <PendingBadge recordId={record.id} />
    </SummaryRow>
  );
}

/** Takes `record` and its spread `summarizeResult`, so that equal rows do not re-render. */
export default memo(SearchResultRow);
