// Gallery scenes of attaching and viewing receipts.

import { strToU8 } from 'fflate';
import { buildRemoteKey } from '../../../src/domain/entities/attachment';
import { LOCAL_USER_ID } from '../../../src/domain/ids';
import {
  attachSampleFile,
  buildSamplePdf,
  buildSamplePhoto,
  buildTransparentImage,
} from '../../sampleFiles';
import { createWeddingBuilder } from '../../weddingBuilder';
import { prepareFamily } from '../familyServices';

const OPEN_EXPENSE = ['Money', 'Marigold strings'];
const OPEN_PHOTO = [...OPEN_EXPENSE, 'Flower bill.jpg'];
const OPEN_PDF = [...OPEN_EXPENSE, 'Contract.pdf'];
const ADD_FILES = ['Expense', { role: 'button', name: 'Photos' }, 'Files'];
const LOCKED_FILES = [buildSamplePdf({ password: 'ROHA1402' })];

function buildWedding() {
  const builder = createWeddingBuilder();
  builder.createRecord('vendor');
  builder.createRecord('expense', { description: 'Marigold strings', amount_paise: 18_500_00 });
  return builder;
}

// With `isUploaded` the files count as uploaded, and with `isOnDevice: false` this device lacks them.
function buildScene(name, steps, options = {}) {
  const { files = [buildSamplePhoto(), buildSamplePdf()], isOnDevice = true, isUploaded } = options;
  async function prepareServices(services, builder) {
    const [expense] = builder.records.listAll('expense');
    for (const file of files) {
      const attachment = await attachSampleFile({ ...services, builder }, expense, file);
      if (isUploaded)
        builder.updateRecord(attachment, { remote_key: buildRemoteKey(LOCAL_USER_ID, attachment) });
    }
    if (!isOnDevice) services.fileStore.bytesByPath.clear();
    services.queuePhoto(buildSamplePhoto());
    services.queueDocument(options.nextDocument ?? buildSamplePdf());
    services.mediaStore.delayMs = 60_000;
    if (options.isFamily) await prepareFamily()(services, builder);
  }
  return { name: `attachments-${name}`, buildWedding, prepareServices, steps };
}

const IN_CLOUD = { isFamily: true, isOnDevice: false, isUploaded: true };

export default [
  buildScene('section', [...OPEN_EXPENSE, { scrollTo: 'Flower bill.jpg' }]),
  buildScene('section-empty', [...OPEN_EXPENSE, { scrollTo: 'Camera' }], { files: [] }),
  buildScene('section-not-backed-up', [...OPEN_EXPENSE, { scrollTo: 'Flower bill.jpg' }], {
    isFamily: true,
  }),
  buildScene('form', [...ADD_FILES, { scrollTo: 'Contract.pdf' }]),
  buildScene('form-too-large', ADD_FILES, {
    nextDocument: { ...buildSamplePdf(), bytes: new Uint8Array(24_500_000) },
  }),
  buildScene('sources', ['Vendors', 'Sharma Caterers', 'Attach contract']),
  buildScene('camera', [...OPEN_EXPENSE, 'Camera']),
  buildScene('camera-review', [...OPEN_EXPENSE, 'Camera', 'Take photo']),
  buildScene('camera-denied', [
    ...OPEN_EXPENSE,
    ({ deniedSources }) => deniedSources.add('camera'),
    'Camera',
  ]),
  buildScene('photo', OPEN_PHOTO),
  buildScene('transparent', [...OPEN_EXPENSE, 'Transfer.png'], {
    files: [buildTransparentImage()],
  }),
  buildScene('transparent-thumbnail', OPEN_EXPENSE, { files: [buildTransparentImage()] }),
  buildScene('photo-trash', [...OPEN_PHOTO, 'Move to trash']),
  buildScene('pdf', OPEN_PDF),
  buildScene('pdf-locked', OPEN_PDF, { files: LOCKED_FILES }),
  buildScene('pdf-password', [...OPEN_PDF, 'Enter password'], { files: LOCKED_FILES }),
  buildScene('corrupt', OPEN_PHOTO, { files: [{ ...buildSamplePhoto(), bytes: strToU8('<sv') }] }),
  buildScene('missing', OPEN_PHOTO, { isOnDevice: false }),
  buildScene('not-uploaded', OPEN_PHOTO, { ...IN_CLOUD, isUploaded: false }),
  buildScene('downloading', OPEN_PHOTO, IN_CLOUD),
  buildScene(
    'offline',
    [...OPEN_PHOTO, ({ cloud }) => cloud.server.setState({ isOnline: false })],
    IN_CLOUD,
  ),
];
