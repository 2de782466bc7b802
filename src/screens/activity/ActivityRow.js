// One audit entry, with the first fields that an edit changed. It opens the whole entry in a sheet.

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import { useSheets } from '../../components/sheets/SheetContext';
import { DETAIL_ROUTE_BY_ENTITY } from '../../constants/recordRoutes';
import { SPACING } from '../../constants/theme';
import { formatRupees } from '../../domain/money';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { formatLocalTime, formatTimestamp } from '../../utils/dateFormats';
import { getActorName } from '../../utils/errorMessages';
import { getRecordAmount } from '../../utils/recordSummary';
import { joinDetails } from '../../utils/text';
import { ENTRY_APPEARANCE, getEntryKind } from './entryKinds';
import EntrySentence from './EntrySentence';
import EntrySheet from './EntrySheet';
import { describeFields } from './fieldChanges';

const MAX_INLINE_CHANGE_COUNT = 2;

function InlineChanges({ entry, records }) {
  const { t } = useTranslation('activity');
  if (entry.is_superseded)
    return <Badge tone="warning" icon="call-split" label={t('superseded.badge')} />;
  const changes = describeFields(records, entry);
  const hiddenCount = changes.length - MAX_INLINE_CHANGE_COUNT;
  return (
    <>
      {changes.slice(0, MAX_INLINE_CHANGE_COUNT).map(({ label, beforeText, afterText }) => (
        <AppText key={label} variant="caption" color="textSecondary" numberOfLines={5}>
          {`${label}: ${beforeText} → `}
          <AppText variant="captionStrong">{afterText}</AppText>
        </AppText>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="captionStrong" color="primary">
          {t('moreChanges', { count: hiddenCount })}
        </AppText>
      )}
    </>
  );
}

function ActivityRow({ entry, records, isInHistory }) {
  const { t } = useTranslation('activity');
  const { openSheet } = useSheets();
  const openRecord = useOpenRecord();
  const kind = getEntryKind(entry);
  const isEdit = entry.action === 'update';
  const amountPaise = isEdit ? null : (entry.after.refund_paise ?? getRecordAmount(entry.after));

  async function handlePress() {
    const record = records.getRecord(entry.entity, entry.entity_id);
    const canOpenRecord =
      !isInHistory && record !== null && record.entity in DETAIL_ROUTE_BY_ENTITY;
    const title = t(`common:entities.${entry.entity}`);
    if (await openSheet(EntrySheet, { title, entry, records, canOpenRecord })) openRecord(record);
  }

  return (
    <ListRow
      leading={<IconDisc {...ENTRY_APPEARANCE[kind]} size={34} />}
      title={
        isInHistory ? (
          t(`history.${kind}`, { name: getActorName(records, entry.actor_id) })
        ) : (
          <EntrySentence entry={entry} records={records} />
        )
      }
      subtitle={joinDetails(
        amountPaise && formatRupees(amountPaise),
        isInHistory ? formatTimestamp(entry.at) : formatLocalTime(entry.at),
        entry.is_derived && t('derived.label'),
      )}
      onPress={handlePress}
    >
      {isEdit && (
        <View style={styles.changes}>
          <InlineChanges entry={entry} records={records} />
        </View>
      )}
    </ListRow>
  );
}

/** `isInHistory` is for the record's own screen, where the row shows the date and omits the record. */
export default memo(ActivityRow);

const styles = StyleSheet.create({
  changes: { maxWidth: '100%', alignItems: 'flex-start', marginTop: SPACING.xs },
});
