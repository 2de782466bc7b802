// Every page renders the sample wedding. The shared hooks check each for errors and axe findings.

import { buildSampleWedding } from '../../dev/sampleWedding';
import { listScenes } from '../../dev/web/screenshotScenes';
import { showPath } from '../../dev/web/webSession';
import { createFamily } from '../family/support/workspaces';
import { openWedding } from './support/browsers';

const wedding = buildSampleWedding();
let page;

beforeAll(async () => {
  page = await openWedding((await createFamily({ wedding, roles: [] })).admin);
});

test.each(listScenes(wedding.records))('$name has a heading and a title', async ({ path }) => {
  await showPath(page, path);

  await expect(page.getByRole('heading')).toBeVisible();
  expect(await page.title()).toMatch(/^(\S.* · )?Toran$/);
});
