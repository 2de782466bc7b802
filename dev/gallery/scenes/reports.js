// Gallery scenes of the reports and the vendor statement.

import { createWeddingBuilder } from '../../weddingBuilder';
import { getTimestampInDays, prepareFamily } from '../familyServices';
import { suspendRequest } from '../scriptedCloud';

const OPEN_REPORTS = ['More', 'Reports'];
const EXPORT_DUES = [...OPEN_REPORTS, 'Vendor dues', 'Share as PDF'];
const TITLES_BY_NAME = {
  budget: 'Budget vs actual',
  dues: 'Vendor dues',
  gold: 'Weight, rate',
  gifts: 'Who gave what',
  'who-paid': 'Who paid',
  ledger: 'Full ledger',
};

function replaceSharePdf(sharePdf) {
  return (services) => Object.assign(services, { sharePdf });
}

export default [
  { name: 'reports-list', steps: OPEN_REPORTS },
  ...Object.entries(TITLES_BY_NAME).map(([name, title]) => ({
    name: `reports-${name}`,
    steps: [...OPEN_REPORTS, title],
  })),
  { name: 'reports-cash-range', steps: [...OPEN_REPORTS, 'Cash ledger', 'This month'] },
  {
    name: 'reports-cash-range-notes',
    steps: [...OPEN_REPORTS, 'Cash ledger', 'This month', { scrollTo: 'A correction counts' }],
  },
  {
    name: 'reports-empty',
    buildWedding: createWeddingBuilder,
    steps: [...OPEN_REPORTS, 'Vendor dues'],
  },
  {
    name: 'reports-exporting',
    prepareServices: replaceSharePdf(suspendRequest),
    steps: EXPORT_DUES,
  },
  {
    name: 'reports-export-failed',
    prepareServices: replaceSharePdf(() => Promise.reject(new Error('ENOSPC'))),
    steps: EXPORT_DUES,
  },
  {
    name: 'reports-lapsed',
    prepareServices: prepareFamily({ role: 'viewer', planExpiresAt: getTimestampInDays(-3) }),
    steps: [...OPEN_REPORTS, 'Budget vs actual'],
  },
  {
    name: 'reports-statement-payments',
    steps: ['Vendors', 'Annapurna Caterers', 'Statement', { scrollTo: 'NEFT 9042' }],
  },
  { name: 'reports-statement', steps: ['Vendors', 'Annapurna Caterers', 'Statement'] },
];
