// Loads the record that a route names, and opens a form only for a role that may save it.

import { useState } from 'react';
import { usePermissions } from '../hooks/usePermissions';
import { useWorkspace } from '../hooks/useWorkspace';
import UnavailableScreen from '../screens/shared/UnavailableScreen';

/** Renders `definition.component` with `params` and, when the route has an `entity` and an `id`, its `record`. */
export default function RouteGuard({ definition, params = {} }) {
  const { component: Component, entity, isForm } = definition;
  const record = useWorkspace(({ records }) => records.getRecord(entity, params.id));
  const canEdit = usePermissions().canEditEntity(entity);
  // A form that is open when the role changes stays open, so that its input is not lost.
  const [couldEditOnOpen] = useState(canEdit);

  if (entity && params.id && !record) return <UnavailableScreen reason="missingRecord" />;
  if (entity && isForm && !canEdit && !couldEditOnOpen)
    return <UnavailableScreen reason="viewOnly" />;
  return <Component record={record} params={params} />;
}
