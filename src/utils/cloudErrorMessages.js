// Turns failed cloud calls into sentences for the user.

import moment from 'moment';
import i18n from '../i18n';
import { CloudError } from '../services/firebase/cloudError';

function formatRetryDelay(seconds) {
  return moment
    .duration(Math.ceil(seconds / 60), 'minutes')
    .locale(i18n.language)
    .humanize();
}

/** Describes the refusal or failure `code`, with the values in its `details`. */
export function describeCloudCode(code, details = {}) {
  return i18n.t([`family:errors.${code}`, 'family:errors.unknown'], {
    context: details.workspace_name ? 'named' : undefined,
    name: details.workspace_name,
    count: details.attempts_left,
    limit: details.limit,
    delay: formatRetryDelay(details.retry_after_seconds ?? 0),
  });
}

/** Describes why an account action failed: a CloudError, or storage that could not be written. */
export function describeCloudError(error) {
  return error instanceof CloudError
    ? describeCloudCode(error.code, error.details)
    : i18n.t('rejections:storage_failed');
}
