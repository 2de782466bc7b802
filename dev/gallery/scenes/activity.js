// Gallery scenes of the activity log, a record's history and the trash.

import { buildSampleWedding } from '../../sampleWedding';
import { submitSupersededEdit } from '../../supersededEdit';
import { createWeddingBuilder } from '../../weddingBuilder';
import { prepareFamily } from '../familyServices';
import { suspendRequest } from '../scriptedCloud';

const OPEN_LOG = ['More', 'Activity log'];
const OPEN_TRASH = ['More', 'Trash'];

function buildEditedWedding() {
  const builder = buildSampleWedding();
  const band = builder.findByName('vendor', 'Raja Band');
  builder.trashRecord(builder.records.findRecords('due', 'vendor_id', band.id).at(-1));
  builder.trashRecord(band);
  builder.restoreRecord(builder.trashRecord(builder.records.listActive('task')[0]));
  const caterer = builder.updateRecord(builder.findByName('vendor', 'Annapurna Caterers'), {
    contract_amount_paise: 9_50_000_00,
    contact_note: 'Suresh ji',
    notes: '650 plates',
  });
  submitSupersededEdit(builder, caterer, { contract_amount_paise: 9_25_000_00 });
  return builder;
}

function replaceStorageRead(multiGet) {
  return ({ keyValueStorage }) => Object.assign(keyValueStorage, { multiGet });
}

const scenes = [
  { name: 'activity-log', steps: OPEN_LOG },
  { name: 'activity-diff', steps: [...OPEN_LOG, 'Record type:', 'Vendor', 'edited the vendor'] },
  { name: 'activity-superseded', steps: ['Vendors', 'Annapurna Caterers', 'was not kept'] },
  {
    name: 'activity-values',
    steps: [...OPEN_LOG, 'Action:', 'Reversed or refunded', 'reversed a payment'],
  },
  {
    name: 'activity-no-match',
    steps: [...OPEN_LOG, 'Record type:', 'Wedding', 'Action:', 'Deleted'],
  },
  { name: 'activity-loading', steps: ['More', replaceStorageRead(suspendRequest), 'Activity log'] },
  {
    name: 'activity-failed',
    steps: ['More', replaceStorageRead(() => Promise.reject(new Error('EIO'))), 'Activity log'],
  },
  { name: 'activity-history', steps: ['Vendors', 'Annapurna Caterers', { scrollTo: 'Added by' }] },
  { name: 'activity-trash', steps: OPEN_TRASH },
  {
    name: 'activity-trash-editor',
    prepareServices: prepareFamily({ role: 'editor' }),
    steps: OPEN_TRASH,
  },
  { name: 'activity-trash-empty', buildWedding: createWeddingBuilder, steps: OPEN_TRASH },
];

export default scenes.map((scene) => ({ buildWedding: buildEditedWedding, ...scene }));
