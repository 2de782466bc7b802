// A vendor's statement, to show or send to that vendor.

import { useTranslation } from 'react-i18next';
import HeroTitle from '../../components/layout/HeroTitle';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useWorkspace';
import { buildVendorStatement } from '../../services/reports/reportCatalog';
import ReportPreview from './ReportPreview';

const FORMATS = ['text', 'pdf'];

/** `record` is the vendor. */
export default function VendorStatementScreen({ record }) {
  const { t } = useTranslation('reports');
  const records = useRecords();
  const today = useToday();
  const report = buildVendorStatement(records, record, today);
  return (
    <ReportPreview
      title={t('statement.title')}
      heroTitle={<HeroTitle title={report.title} subtitle={report.preparedOn} />}
      report={report}
      formats={FORMATS}
    />
  );
}
