// Workspace: the wedding's name, date and budget. Plan fields are not part of this record.

import * as v from 'valibot';
import { allowNull, dateSchema, nameSchema, nonNegativePaiseSchema } from '../fieldSchemas';
import { OperationRejection, parseOrReject } from '../rejection';
import { personSchema } from './person';

export const workspaceSchema = v.object({
  name: nameSchema,
  budget_paise: nonNegativePaiseSchema,
  wedding_date: allowNull(dateSchema),
});

function createOwnerPerson(draft, workspace, previous, options) {
  if (previous) return;
  const { access, workspaceId } = draft.context;
  // A family workspace receives its record through the upload, never through an operation.
  if (access.plan !== 'local' || workspace.id !== workspaceId) {
    throw new OperationRejection('action_not_allowed', { entity: 'workspace', action: 'create' });
  }
  const owner = parseOrReject(personSchema, { name: options.owner_name });
  draft.createRecord('person', { ...owner, user_id: access.userId });
}

export const workspaceRules = {
  schema: workspaceSchema,
  actions: ['create', 'update'],
  dateFields: ['wedding_date'],
  afterSave: createOwnerPerson,
};
