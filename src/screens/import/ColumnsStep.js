// The second step of an import: the sheet, the column of each field, and values for blank cells.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ScrollScreen from '../../components/layout/ScrollScreen';
import Section from '../../components/Section';
import { listMissingFields } from '../../services/import/importSettings';
import DefaultRows from './DefaultRows';
import MappingRows from './MappingRows';
import SheetRows from './SheetRows';
import StepHeading from './StepHeading';
import { useChooseDefault } from './useChooseDefault';

/** `onChange(values)` merges `values` into `settings`. */
export default function ColumnsStep({ file, settings, onChange, onContinue }) {
  const { t } = useTranslation('import');
  const chooseDefault = useChooseDefault(settings, onChange);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [missingField] = listMissingFields(settings);
  const isColumnMissing = missingField !== undefined && missingField !== 'category';

  async function handleContinue() {
    setIsSubmitted(true);
    if (isColumnMissing) return;
    if (!missingField || (await chooseDefault('category'))) onContinue();
  }

  const footer = (
    <>
      {isSubmitted && isColumnMissing && (
        <Banner
          tone="error"
          message={t('columns.missing', { field: t(`fields.${missingField}`) })}
        />
      )}
      <Button label={t('columns.continue')} onPress={handleContinue} />
    </>
  );

  return (
    <ScrollScreen
      title={t(`kinds.${settings.kind}.title`)}
      hero={<StepHeading stepNumber={2} title={t('columns.heading')} fileName={file.name} />}
      footer={footer}
    >
      <SheetRows sheets={file.sheets} settings={settings} onChange={onChange} />
      <MappingRows
        sheet={file.sheets[settings.sheetIndex]}
        settings={settings}
        onChange={onChange}
      />
      <Section title={t('defaults.heading')}>
        <DefaultRows settings={settings} onChange={onChange} />
      </Section>
    </ScrollScreen>
  );
}
