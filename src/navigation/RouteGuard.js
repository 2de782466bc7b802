// Loads the record that a route names, and opens a form only for a role that may save it.

import { useState } from 'react';
import { NONE_FILTER_VALUE } from '../domain/spendingList';
import { usePermissions } from '../hooks/usePermissions';
import { useWorkspace } from '../hooks/useWorkspace';
import UnavailableScreen from '../screens/shared/UnavailableScreen';

const ENTITY_BY_PARAM = {
  categoryId: 'category',
  dueId: 'due',
  eventId: 'event',
  listId: 'shopping_list',
  payerId: 'person',
  recipientId: 'person',
  vendorId: 'vendor',
};

// A URL can name any id, including one of another wedding.
function hasMissingRecord(records, { entity, isForm }, params) {
  const entityByParam = { ...ENTITY_BY_PARAM, id: entity, copyId: entity };
  return Object.entries(params).some(([name, id]) => {
    const isNoEventFilter = !isForm && name === 'eventId' && id === NONE_FILTER_VALUE;
    return (
      id && entityByParam[name] && !isNoEventFilter && !records.getRecord(entityByParam[name], id)
    );
  });
}

/** Renders `definition.component` with `params` and, when the route has an `entity` and an `id`, its `record`. */
export default function RouteGuard({ definition, params = {} }) {
  const { component: Component, entity, isForm } = definition;
  const record = useWorkspace(({ records }) => records.getRecord(entity, params.id));
  const isRecordMissing = useWorkspace(({ records }) =>
    hasMissingRecord(records, definition, params),
  );
  const canEdit = usePermissions().canEditEntity(entity);
  // A form that is open when the role changes stays open, so that its input is not lost.
  const [couldEditOnOpen] = useState(canEdit);

  if (isRecordMissing) return <UnavailableScreen reason="missingRecord" />;
  if (entity && isForm && !canEdit && !couldEditOnOpen)
    return <UnavailableScreen reason="viewOnly" />;
  return <Component record={record} params={params} />;
}
