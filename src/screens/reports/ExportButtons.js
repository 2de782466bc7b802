// The buttons that share a report in each of its formats.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { useShell } from '../../components/layout/ShellContext';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/AppContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useNotices } from '../../hooks/useNotices';
import { shareReport } from '../../services/reports/shareReport';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

const ICONS_BY_FORMAT = {
  pdf: 'file-document-outline',
  xlsx: 'table',
  csv: 'file-delimited-outline',
  text: 'message-text-outline',
};

/** The first of `formats` is the main action. */
export default function ExportButtons({ report, formats }) {
  const { t } = useTranslation('reports');
  const services = useServices();
  const { showSuccess, showFailure } = useNotices();
  const { isDesktop } = useShell();
  const { runAction, runningAction: busyFormat } = useExclusiveAction();

  async function exportReport(format) {
    // Writing a large report blocks the thread, so the busy state renders first.
    await yieldToEventLoop();
    await shareReport(services, report, format).then(
      () => isDesktop && format === 'text' && showSuccess(t('web:copied')),
      () => showFailure(t('exportFailed')),
    );
  }

  function getLabelProps(format) {
    if (isDesktop) return { label: t(`web:export.${format}`) };
    const label = t(`formats.${format}`);
    return { label, 'aria-label': t('shareAs', { formatName: label }) };
  }

  return (
    <View style={styles.row}>
      {formats.map((format, index) => (
        <Button
          key={format}
          variant={index === 0 ? 'primary' : 'tonal'}
          icon={ICONS_BY_FORMAT[format]}
          {...getLabelProps(format)}
          isBusy={busyFormat === format}
          style={styles.button}
          onPress={() => runAction(format, () => exportReport(format))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
