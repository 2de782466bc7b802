// Turns errors into sentences for the user.

import { findUserPerson } from '../domain/entities/person';
import { OperationRejection } from '../domain/rejection';
import i18n from '../i18n';

/** Returns the name of the person whose account is `userId`, or "Former member". */
export function getActorName(records, userId) {
  return findUserPerson(records, userId)?.name ?? i18n.t('formerMember');
}

/** Describes a rejection (`{ code, details }`); `records` supplies the names that it mentions. */
export function describeRejection({ code, details }, records) {
  if (code === 'invalid_input')
    return i18n.t([`validation:${details?.message}`, 'rejections:invalid_input']);
  return i18n.t([`rejections:${code}`, 'rejections:unknown'], {
    name: details?.actor_id && getActorName(records, details.actor_id),
  });
}

/** Describes why a save failed: a rejected operation, or storage that could not be written. */
export function describeSaveError(error, records) {
  return error instanceof OperationRejection
    ? describeRejection(error, records)
    : i18n.t('rejections:storage_failed');
}
