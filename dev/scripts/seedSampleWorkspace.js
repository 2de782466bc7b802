// Seeds the sample wedding as a family workspace with the test logins.

import { seedMember, seedWorkspace } from '../emulators/seeding';
import { callAs, getOrCreateAccount } from '../emulators/server';
import { buildSampleWedding } from '../sampleWedding';
import { TEST_LOGINS } from '../testLogins';

/** Creates the workspace, unless the Admin login already has one. */
export async function seedSampleWorkspace() {
  const [adminLogin, ...otherLogins] = TEST_LOGINS;
  const admin = await getOrCreateAccount(adminLogin.email);
  const { memberships } = await callAs(admin, 'listMemberships');
  if (memberships.length > 0) return;

  const wedding = buildSampleWedding();
  const workspaceId = await seedWorkspace(admin, wedding);
  for (const { role, email, personName } of otherLogins) {
    await seedMember({ admin, workspaceId }, await getOrCreateAccount(email), {
      role,
      display_name: personName,
      person_id: wedding.findByName('person', personName).id,
    });
  }
}
