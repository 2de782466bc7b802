// Enters gifts one after another, as at a reception, or edits one.

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import DateField from '../../../components/forms/DateField';
import FormScreen from '../../../components/forms/FormScreen';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import RowCard from '../../../components/RowCard';
import { buildOperation } from '../../../domain/operations';
import AttachmentField from '../../attachments/AttachmentField';
import CashNotices from '../../money/forms/CashNotices';
import RecordField from '../../shared/RecordField';
import GiftFields from './GiftFields';
import GiftQueueHero from './GiftQueueHero';
import RecentGifts from './RecentGifts';
import { useGiftForm } from './useGiftForm';

/** `record` is the gift to edit; a new gift starts with the event `params.eventId`. */
export default function GiftFormScreen({ record, params }) {
  const { t } = useTranslation('gifts');
  const { form, pendingAttachments } = useGiftForm(record, params.eventId);
  const [type, description] = useWatch({ control: form.control, name: ['type', 'description'] });
  const isCash = type === 'cash';
  const [isExpanded, setIsExpanded] = useState(Boolean(record));
  // An item's description becomes a cash gift's note, which must not be saved unseen.
  if (isCash && description && !isExpanded) setIsExpanded(true);

  return (
    <FormScreen
      form={form}
      title={t(record ? 'edit' : 'add')}
      saveLabel={t(record ? 'save' : 'saveAndNext')}
      hero={!record && <GiftQueueHero />}
    >
      <GiftFields giftId={record?.id ?? form.recordId} />
      {isCash && (
        <RowCard>
          <SwitchField name="is_added_to_cash" title={t('addToCash')} />
        </RowCard>
      )}
      {record && (
        <CashNotices buildPreview={(values) => buildOperation(form.buildChange(values))} />
      )}
      <ChipRow>
        <DateField isChip />
        {record && <RecordField entity="event" isOptional isChip />}
        {!isExpanded && (
          <Chip
            icon="plus"
            label={t(isCash ? 'noteOrPhoto' : 'photo')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipRow>
      {isExpanded && isCash && (
        <TextField name="description" label={t('common:fields.note')} multiline />
      )}
      {isExpanded && <AttachmentField pendingAttachments={pendingAttachments} />}
      {!record && <RecentGifts />}
    </FormScreen>
  );
}
