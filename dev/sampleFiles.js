// Receipts drawn in code. The fake services show an SVG where a phone has a JPEG or a PDF page.

import { strToU8 } from 'fflate';
import escape from 'lodash/escape';
import sumBy from 'lodash/sumBy';
import { buildRemoteKey, getAttachmentPath } from '../src/domain/entities/attachment';
import { LOCAL_USER_ID } from '../src/domain/ids';
import { formatRupees } from '../src/domain/money';
import { buildMediaKey } from '../src/services/media/mediaKeys';

const FLOWER_ITEMS = [
  ['Marigold strings × 120', 10_800_00],
  ['Mango-leaf toran × 6', 2_700_00],
  ['Rose petals, 10 kg', 3_500_00],
  ['Delivery and fixing', 1_500_00],
];

// Returns the SVG of a shop's bill lying on a table; `items` are `[label, paise]`.
function drawReceipt(shopName = 'Phoolwala & Sons', items = FLOWER_ITEMS) {
  const drawLine = (label, paise, y) =>
    `<text x="130" y="${y}">${escape(label)}</text><text x="620" y="${y}" text-anchor="end">${formatRupees(paise)}</text>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="750" height="1000" viewBox="0 0 750 1000">
    <rect width="750" height="1000" fill="#7A5236"/>
    <path d="M0 190H750M0 470H750M0 760H750" stroke="#684329" stroke-width="5"/>
    <g transform="rotate(-2 375 500)" font-family="sans-serif" font-size="24" fill="#33302B">
      <rect x="103" y="90" width="560" height="840" opacity="0.35"/>
      <rect x="95" y="80" width="560" height="840" fill="#FFFBF0"/>
      <g text-anchor="middle">
        <text x="375" y="175" font-size="42" font-weight="700" fill="#B3261E">${escape(shopName)}</text>
        <text x="375" y="218">Johari Bazaar, Jaipur</text>
        <text x="375" y="285" font-weight="700">CASH MEMO No. 1047</text>
      </g>
      <path d="M130 320H620M130 600H620" stroke="#33302B" stroke-width="2" stroke-dasharray="8 6"/>
      ${items.map(([label, paise], index) => drawLine(label, paise, 380 + 58 * index)).join('')}
      <g font-size="34" font-weight="700">${drawLine('Total', sumBy(items, 1), 660)}</g>
      <g transform="rotate(-12 375 790)" fill="#3949AB">
        <rect x="275" y="745" width="200" height="84" rx="12" fill="none" stroke="#3949AB" stroke-width="5"/>
        <text x="375" y="806" font-size="52" font-weight="700" text-anchor="middle">PAID</text>
      </g>
    </g>
  </svg>`;
}

/** Returns `{ name, mime, bytes }` of a photo. */
export function buildSamplePhoto(name = 'Flower bill.jpg', shopName) {
  return { name, mime: 'image/jpeg', bytes: strToU8(drawReceipt(shopName)) };
}

/** Returns `{ name, mime, bytes }` of an image with dark text on a transparent background. */
export function buildTransparentImage() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="750" height="1000" viewBox="0 0 750 1000">
    <text x="375" y="520" font-family="sans-serif" font-size="96" text-anchor="middle">Paid 18,500</text>
  </svg>`;
  return { name: 'Transfer.png', mime: 'image/png', bytes: strToU8(svg) };
}

/** Returns `{ name, mime, bytes }` of a file that FakePdfView opens as a PDF. */
export function buildSamplePdf({ name = 'Contract.pdf', pageCount = 3, password } = {}) {
  const bytes = strToU8(`%PDF-1.7\n${JSON.stringify({ pageCount, password })}`);
  return { name, mime: 'application/pdf', bytes };
}

/** Attaches a sample file to `owner` in `builder`, writes it to `fileStore`, and resolves to the attachment. */
export async function attachSampleFile({ builder, fileStore }, owner, { name, mime, bytes }) {
  const attachment = builder.createRecord('attachment', {
    owner_type: owner.entity,
    owner_id: owner.id,
    name,
    mime,
    size_bytes: bytes.length,
  });
  await fileStore.writeBytes(getAttachmentPath(attachment), bytes);
  return attachment;
}

/** Leaves the file of `attachment` only in `mediaStore`, as if another phone had uploaded it. */
export async function moveFileToCloud({ builder, fileStore, mediaStore }, attachment) {
  const remoteKey = buildRemoteKey(LOCAL_USER_ID, attachment);
  const path = getAttachmentPath(attachment);
  await mediaStore.put(path, buildMediaKey(builder.workspaceId, remoteKey));
  await fileStore.deleteFile(path);
  builder.updateRecord(attachment, { remote_key: remoteKey });
}
