// The first sync of a family wedding. It shows no totals, which would be incomplete.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import MessageScreen from '../../components/layout/MessageScreen';
import PercentProgress from '../../components/PercentProgress';
import { SPACING } from '../../constants/theme';
import { useApp } from '../../hooks/useApp';
import { useNotices } from '../../hooks/useNotices';

const ICON_BY_PHASE = {
  active: 'cloud-download-outline',
  offline: 'cloud-off-outline',
  removed: 'account-off-outline',
};

/** The start screen of the `downloading` status. An interrupted download resumes by itself. */
export default function DownloadingScreen() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { runSave } = useNotices();
  const { workspaceStore, closeWedding, discardWeddings } = useApp();
  const { wedding, sync, retrySync } = useStore(workspaceStore);
  const phase = sync.state in ICON_BY_PHASE ? sync.state : 'active';

  function handleClose() {
    return runSave(() => (phase === 'removed' ? discardWeddings([wedding]) : closeWedding()));
  }

  return (
    <MessageScreen>
      <EmptyState
        icon={ICON_BY_PHASE[phase]}
        title={t(`download.${phase}.title`)}
        message={t(`download.${phase}.message`)}
      />
      <View style={styles.controls}>
        {phase !== 'removed' && (
          <PercentProgress label={t('download.progress')} progress={sync.firstSyncProgress ?? 0} />
        )}
        {phase === 'offline' && <Button label={t('common:actions.retry')} onPress={retrySync} />}
        <Button
          variant="tonal"
          label={t('family:weddings.switch')}
          onPress={() => navigation.navigate('Weddings')}
        />
        <Button variant="text" label={t('common:actions.close')} onPress={handleClose} />
      </View>
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'center', width: '100%', maxWidth: 420, gap: SPACING.md },
});
