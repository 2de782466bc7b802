// The first step of an import: what to import, and from which file.

import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IconDisc from '../../components/IconDisc';
import ScrollScreen from '../../components/layout/ScrollScreen';
import RowCard from '../../components/RowCard';
import SelectableRow from '../../components/SelectableRow';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { IMPORT_KINDS } from '../../services/import/importFields';
import ExampleSheet from './ExampleSheet';
import StepHeading from './StepHeading';
import { useImportFile } from './useImportFile';

// What Excel's plain "CSV" format writes on an English-language Windows.
const LEGACY_ENCODING = 'windows-1252';

function KindRow({ kind, isSelected, onPress }) {
  const { t } = useTranslation('import');
  return (
    <SelectableRow
      role="radio"
      isChecked={isSelected}
      aria-label={t(`kinds.${kind}.name`)}
      leading={<IconDisc {...ENTITY_APPEARANCE[kind]} />}
      title={t(`kinds.${kind}.name`)}
      subtitle={t(`kinds.${kind}.hint`)}

      onPress={onPress}
    />
  );
}

/** Calls `onRead({ name, sheets })` once a file has been read. */
export default function FileStep({ kind, onKindChange, onRead }) {
  const { t } = useTranslation('import');
  const { pickFile, readFile, isReading, failure } = useImportFile(onRead);
  const legacyEncodingAction = failure?.code === 'encoding' && {
    label: t('file.readAsWindowsText'),
    onPress: () => readFile(failure.document, LEGACY_ENCODING),
  };

  return (
    <ScrollScreen
      // Remounting scrolls a new message into view.
      key={failure?.code}
      title={t('title')}
      hero={<StepHeading stepNumber={1} title={t('file.heading')} />}
      footer={
        <Button
          icon="file-table-outline"
          label={t(isReading ? 'file.reading' : 'file.choose')}
          isBusy={isReading}
          onPress={pickFile}
        />
      }
    >
      {failure && (
        <Banner
          tone="error"
          title={failure.document?.name}
          message={t(`fileErrors.${failure.code}`, failure.details)}
          action={legacyEncodingAction}
        />
      )}
      <RowCard>
        {IMPORT_KINDS.map((value) => (
          <KindRow
            key={value}
            kind={value}
            isSelected={value === kind}
            onPress={() => onKindChange(value)}
          />
        ))}
      </RowCard>
      <ExampleSheet kind={kind} />
    </ScrollScreen>
  );
}
