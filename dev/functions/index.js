// The development entry: the production callables with stand-in services, and `expirePlan`.

const { initializeApp } = require('firebase-admin/app');
const { CALLABLES, workspaceInputSchema } = require('../../functions/src/callables');
const { createFunctions } = require('../../functions/src/createFunctions');
const { runInWorkspace } = require('../../functions/src/WorkspaceTransaction');
const { createDevServices } = require('./services');

function expirePlan(services, caller, { workspace_id }) {
  return runInWorkspace(services, caller, workspace_id, (scope) => {
    scope.assertAdmin();
    scope.updateWorkspace({ plan_expires_at: new Date(scope.now) });
  });
}

module.exports = createFunctions(
  { ...CALLABLES, expirePlan: { handle: expirePlan, schema: workspaceInputSchema } },
  createDevServices(initializeApp()),
);
