// Grants a workspace one year of the family plan, with the operator's Google credentials.

import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import * as v from 'valibot';
import { createFirebaseServices } from '../functions/src/firebaseServices';
import { extendPlan } from '../functions/src/plan';
import { idSchema } from '../src/domain/fieldSchemas';

const USAGE = `Usage: npm run grant-plan -- --project <project id> --workspace <workspace UUID> --reference <text>
A reference, such as an invoice number, grants one year however often it is repeated.`;

async function grantPlan() {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      workspace: { type: 'string' },
      reference: { type: 'string' },
    },
  });
  const { project, workspace, reference } = values;
  if (!project || !reference || !v.is(idSchema, workspace)) throw new Error(USAGE);
  const { firestore } = createFirebaseServices(initializeApp({ projectId: project }));
  const expiry = await extendPlan(firestore, workspace, `grant:${reference}`);
  console.log(`The plan of workspace ${workspace} expires at ${expiry}`);
}

grantPlan().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
