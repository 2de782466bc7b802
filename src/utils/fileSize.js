// Formats a byte count for display.

import ceil from 'lodash/ceil';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE ** 2;
const GIGABYTE = KILOBYTE ** 3;

/** "340 KB", "20.1 MB" or "2 GB". It rounds up, so a size over a limit never reads as the limit. */
export function formatFileSize(sizeBytes) {
  if (sizeBytes >= GIGABYTE) return `${ceil(sizeBytes / GIGABYTE, 1)} GB`;
  if (sizeBytes >= MEGABYTE) return `${ceil(sizeBytes / MEGABYTE, 1)} MB`;
  return `${ceil(sizeBytes / KILOBYTE)} KB`;
}
