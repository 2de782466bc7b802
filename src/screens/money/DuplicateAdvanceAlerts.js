// Asks about advances that two devices recorded without seeing each other's.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconDisc from '../../components/IconDisc';
import TileRow from '../../components/TileRow';
import { SPACING } from '../../constants/theme';
import { listUnconfirmedDuplicates } from '../../domain/duplicateAdvances';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { usePermissions } from '../../hooks/usePermissions';
import { useRecords } from '../../hooks/useWorkspace';
import { getRecordName } from '../../utils/recordSummary';
import AdvanceCard from './advances/AdvanceCard';
import { useDuplicateResolution } from './advances/useDuplicateResolution';

const MAX_ALERT_COUNT = 2;

function DuplicateAlert({ records, duplicate }) {
  const { t } = useTranslation('payments');
  const { canEdit } = usePermissions();
  const openRecord = useOpenRecord();
  const { confirmBoth, reverseOne } = useDuplicateResolution(records, duplicate);
  return (
    <Card>
      <View style={styles.header}>
        <IconDisc icon="alert-outline" color="warning" />
        <View style={styles.text}>
          <AppText role="heading" variant="bodyStrong">
            {t('duplicate.alertTitle')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {getRecordName(records, 'vendor', duplicate.vendorId)}
          </AppText>
        </View>
      </View>
      <AdvanceCard records={records} advances={duplicate.advances} onOpen={openRecord} />
      {canEdit && (
        <TileRow minCellWidth={130}>
          <Button isCompact variant="tonal" label={t('duplicate.bothReal')} onPress={confirmBoth} />
          <Button isCompact label={t('duplicate.reverseOne')} onPress={reverseOne} />
        </TileRow>
      )}
    </Card>
  );
}

/** Shows MAX_ALERT_COUNT pairs at a time; answering one reveals the next. */
export default function DuplicateAdvanceAlerts() {
  const records = useRecords();
  return listUnconfirmedDuplicates(records)
    .slice(0, MAX_ALERT_COUNT)
    .map((duplicate) => (
      <DuplicateAlert key={duplicate.vendorId} records={records} duplicate={duplicate} />
    ));
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
