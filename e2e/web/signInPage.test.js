// The sign-in page of a browser that is already signed in.

import { getByRole } from '../../dev/web/webSession';
import { createFamily } from '../family/support/workspaces';
import { openWedding } from './support/browsers';

test('a link to the sign-in form shows the weddings instead', async () => {
  const family = await createFamily({ roles: [] });
  const page = await openWedding(family.admin);

  await page.goto(new URL('/sign-in?next=back', page.url()).href);

  await expect(getByRole(page, 'heading', 'Your weddings')).toBeVisible();
  expect(await page.getByLabel('E-mail address').count()).toBe(0);
});
