// One report: its date range, preview and exports.

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useWorkspace';
import { buildReport, REPORT_KINDS } from '../../services/reports/reportCatalog';
import RangePicker from './RangePicker';
import ReportPreview from './ReportPreview';
import ReportsScreen from './ReportsScreen';

const FORMATS = ['pdf', 'xlsx', 'csv'];

function RangedReport({ kind }) {
  const records = useRecords();
  const today = useToday();
  const [range, setRange] = useState(null);
  const report = useMemo(
    () => buildReport(records, kind, { range, today }),
    [records, kind, range, today],
  );
  return (
    <ReportPreview title={report.title} report={report} formats={FORMATS}>
      <RangePicker range={range} today={today} onChange={setRange} />
    </ReportPreview>
  );
}

/** `params.kind` is one of REPORT_KINDS; a URL with any other kind shows the list. */
export default function ReportScreen({ params }) {
  // A built report holds translated text, so a change of language builds it again.
  const { language } = useTranslation().i18n;
  return REPORT_KINDS.includes(params.kind) ? (
    <RangedReport key={language} kind={params.kind} />
  ) : (
    <ReportsScreen />
  );
}
