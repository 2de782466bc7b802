// Imports expenses, vendors or gifts from a spreadsheet: file, columns, preview and result.

import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components/sheets/SheetContext';
import { usePermissions } from '../../hooks/usePermissions';
import { IMPORT_KINDS } from '../../services/import/importFields';
import { suggestSettings } from '../../services/import/importSettings';
import UnavailableScreen from '../shared/UnavailableScreen';
import ColumnsStep from './ColumnsStep';
import FileStep from './FileStep';
import PreviewStep from './PreviewStep';
import ResultStep from './ResultStep';
import { useImportRun } from './useImportRun';

const PREVIOUS_STEPS = { columns: 'file', preview: 'columns' };
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function ImportFlow({ initialKind, onRestart }) {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const { askConfirmation } = useSheets();
  const { canEdit } = usePermissions();
  const { run, startImport, stopImport, resumeImport } = useImportRun();
  const [step, setStep] = useState('file');
  const [kind, setKind] = useState(initialKind);
  const [file, setFile] = useState(null);
  const [settings, setSettings] = useState(null);

  // In a browser, an import that the user has left stays mounted, and must not block the tab.
  const hasOpenFile = useIsFocused() && canEdit && step !== 'file';

  usePreventRemove(run ? run.status === 'saving' : hasOpenFile, async ({ data }) => {
    if (!run && BACK_ACTION_TYPES.includes(data.action.type)) {
      setStep(PREVIOUS_STEPS[step]);
      return;
    }
    const prompt = {
      tone: 'warning',
      ...t(run ? 'stopPrompt' : 'common:discard', { returnObjects: true }),
    };
    if (!(await askConfirmation(prompt))) return;
    stopImport();
    navigation.dispatch(data.action);
  });

  function handleRead(nextFile) {
    setFile(nextFile);
    setSettings(suggestSettings(kind, nextFile.sheets));
    setStep('columns');
  }

  if (run)
    return (
      <ResultStep run={run} onStop={stopImport} onResume={resumeImport} onRestart={onRestart} />
    );
  if (!canEdit) return <UnavailableScreen reason="viewOnly" />;
  if (step === 'file') return <FileStep kind={kind} onKindChange={setKind} onRead={handleRead} />;

  const stepProps = {
    file,
    settings,
    onChange: (values) => setSettings({ ...settings, ...values }),
  };
  if (step === 'columns')
    return <ColumnsStep {...stepProps} onContinue={() => setStep('preview')} />;
  return <PreviewStep {...stepProps} onConfirm={startImport} />;
}

/** `params.kind` preselects what to import. Back returns to the previous step. */
export default function ImportScreen({ params }) {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <ImportFlow
      key={restartCount}
      initialKind={IMPORT_KINDS.includes(params.kind) ? params.kind : 'expense'}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
}
