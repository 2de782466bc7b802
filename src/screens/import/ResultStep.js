// The end of an import: its progress, then a summary of what was saved.

import { useNavigation } from '@react-navigation/native';
import countBy from 'lodash/countBy';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailCard from '../../components/DetailCard';
import EmptyState from '../../components/EmptyState';
import GradientCard from '../../components/GradientCard';
import ScrollScreen from '../../components/layout/ScrollScreen';
import PercentProgress from '../../components/PercentProgress';
import { listNewLinks } from '../../services/import/importPreview';
import ImportTotals from './ImportTotals';

function ImportProgress({ run: { status, entries, savedCount, errorMessage } }) {
  const { t } = useTranslation('import');
  const label = t('result.progress', { savedCount, rowCount: entries.length });
  return (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <EmptyState
        icon={status === 'saving' ? 'table-arrow-down' : 'pause-circle-outline'}
        title={t(`result.${status}.title`)}
        message={t(`result.${status}.message`)}
      />
      <Card>
        <PercentProgress label={label} progress={savedCount / entries.length} />
      </Card>
    </>
  );
}

function ImportSummary({ run: { kind, entries, unselectedCount, skippedCount }, onRestart }) {
  const { t } = useTranslation('import');
  const counts = { ...countBy(listNewLinks(entries), 'entity'), unselectedCount, skippedCount };
  const rows = Object.entries(counts).map(([name, value]) => ({
    label: t(`result.counts.${name}`),
    value,
  }));
  return (
    <>
      <EmptyState icon="check-circle" title={t(`kinds.${kind}.done`, { count: entries.length })} />
      <GradientCard>
        <ImportTotals kind={kind} entries={entries} />
      </GradientCard>
      <DetailCard rows={rows} />
      <Button variant="text" label={t('result.importAnother')} onPress={onRestart} />
    </>
  );
}

/** `run` comes from `useImportRun`. */
export default function ResultStep({ run, onStop, onResume, onRestart }) {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const buttonPropsByStatus = {
    saving: { label: t('result.stop'), variant: 'tonal', onPress: onStop },
    stopped: { label: t('result.resume'), onPress: onResume },
    done: { label: t('common:actions.done'), onPress: () => navigation.goBack() },
  };
  return (
    <ScrollScreen
      title={t(`kinds.${run.kind}.title`)}
      footer={<Button {...buttonPropsByStatus[run.status]} />}
    >
      {run.status === 'done' ? (
        <ImportSummary run={run} onRestart={onRestart} />
      ) : (
        <ImportProgress run={run} />
      )}
    </ScrollScreen>
  );
}
