// When, how and by whom a gold or shopping purchase was paid, and its receipt.

import ChipRow from '../../components/ChipRow';
import DateField from '../../components/forms/DateField';
import ModeField from '../../components/forms/ModeField';
import AttachmentField from '../attachments/AttachmentField';
import CashNotices from '../money/forms/CashNotices';
import PayerFields from '../money/forms/PayerFields';
import RecordField from '../shared/RecordField';

/** `buildPreview` is that of CashNotices; `children` are further chips. See `isBillCovered` for `isCovered`. */
export default function SpendingFields({ buildPreview, pendingAttachments, isCovered, children }) {
  return (
    <>
      <ChipRow>
        <DateField isChip />
        {!isCovered && <ModeField isChip />}
        {children}
        {!isCovered && <RecordField entity="event" isChip isOptional />}
      </ChipRow>
      <CashNotices buildPreview={buildPreview} />
      {!isCovered && <PayerFields />}
      <AttachmentField pendingAttachments={pendingAttachments} />
    </>
  );
}
