// One trashed record: who deleted it, when, and what returns with it.

import countBy from 'lodash/countBy';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import SummaryRow from '../../components/SummaryRow';
import { SPACING } from '../../constants/theme';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useTrash } from '../../hooks/useTrash';
import { formatTimestamp } from '../../utils/dateFormats';
import { getActorName } from '../../utils/errorMessages';
import { getRecordAppearance } from '../../utils/recordOptions';
import { getRecordTitle, summarizeRecord } from '../../utils/recordSummary';
import { joinDetails } from '../../utils/text';

function RestoreButton({ record, title }) {
  const { t } = useTranslation('activity');
  const { restoreFromTrash } = useTrash();
  const { runAction, runningAction } = useExclusiveAction();

  return (
    <Button
      isCompact
      variant="tonal"
      icon="restore"
      label={t('common:actions.restore')}
      aria-label={t('trash.restoreRecord', { title })}
      isBusy={runningAction !== null}
      onPress={() => runAction('restore', () => restoreFromTrash(record))}
    />
  );
}

const TrashRowContent = memo(function TrashRowContent({ record, summary, canRestore }) {
  const { t } = useTranslation('activity');
  const openRecord = useOpenRecord();
  const { appearance, title, amountPaise, countByEntity, actorName, timeText, parentTitle } =
    summary;
  const childCounts = Object.entries(countByEntity).map(([entity, count]) =>
    t(`trash.children.${entity}`, { count }),
  );
  return (
    <>
      <SummaryRow
        appearance={appearance}
        title={title}
        subtitle={joinDetails(t(`common:entities.${record.entity}`), ...childCounts)}
        amountPaise={amountPaise}
        onPress={() => openRecord(record)}
      />
      <Divider style={styles.divider} />
      <View style={styles.footer}>
        <View style={styles.footerText}>
          <AppText variant="captionStrong" color="textSecondary">
            {t('history.delete', { name: actorName })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {timeText}
          </AppText>
          {canRestore && parentTitle !== null && (
            <AppText variant="caption" color="warning">
              {t('trash.restoreParentFirst', { title: parentTitle })}
            </AppText>
          )}
        </View>
        {canRestore && parentTitle === null && (
          <RestoreButton key={record.id} record={record} title={title} />
        )}
      </View>
    </>
  );
}, isEqual);

/** `item` comes from `listTrashItems`. */
export default function TrashRow({ item, records, canRestore }) {
  const { record, children, trashedParent } = item;
  const summary = {
    ...summarizeRecord(records, record),
    appearance: getRecordAppearance(records, record),
    countByEntity: countBy(children, 'entity'),
    actorName: getActorName(records, record.deleted_by),
    timeText: formatTimestamp(record.deleted_at),
    parentTitle: trashedParent && getRecordTitle(records, trashedParent),
  };
  return <TrashRowContent record={record} summary={summary} canRestore={canRestore} />;
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: SPACING.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  footerText: { flexGrow: 1, flexShrink: 1 },
});
