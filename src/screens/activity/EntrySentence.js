// Says who did what to which record.

import { Trans, useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import { getActorName } from '../../utils/errorMessages';
import { getRecordTitle } from '../../utils/recordSummary';
import { getEntryKind } from './entryKinds';

// Names are props, not interpolated values, so that Trans never parses a user's text as markup.
function Name({ text }) {
  return <AppText variant="bodyStrong">{text}</AppText>;
}

/** The record has the name that it had when `entry` was written. */
export default function EntrySentence({ entry, records }) {
  const { t } = useTranslation('activity');
  const storedVersion = entry.is_superseded ? entry.before : entry.after;
  return (
    <AppText>
      <Trans
        t={t}
        i18nKey={`sentences.${getEntryKind(entry)}`}
        values={{ subject: t(`subjects.${entry.entity}`) }}
        components={{
          actor: <Name text={getActorName(records, entry.actor_id)} />,
          name: <Name text={getRecordTitle(records, storedVersion)} />,
        }}
      />
    </AppText>
  );
}
