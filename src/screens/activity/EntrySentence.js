// Says who did what to which record.

import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import { getActorName } from '../../utils/errorMessages';
import { getRecordTitle } from '../../utils/recordSummary';
import { getEntryKind } from './entryKinds';

// Splitting on this pattern leaves each slot's name at an odd index.
const SLOT_PATTERN = /<(\w+)\/>/;

/** The record has the name that it had when `entry` was written. */
export default function EntrySentence({ entry, records }) {
  const { t } = useTranslation('activity');
  const sentence = t(`sentences.${getEntryKind(entry)}`, {
    subject: t(`subjects.${entry.entity}`),
  });
  const textsBySlot = {
    actor: getActorName(records, entry.actor_id),
    name: getRecordTitle(records, entry.is_superseded ? entry.before : entry.after),
  };
  const renderSlot = (slot) => (
    <AppText key={slot} variant="bodyStrong">
      {textsBySlot[slot]}
    </AppText>
  );
  return (
    <AppText>
      {sentence
        .split(SLOT_PATTERN)
        .map((part, index) => (index % 2 === 1 ? renderSlot(part) : part))}
    </AppText>
  );
}
