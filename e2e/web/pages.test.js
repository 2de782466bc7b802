// Every page renders the sample wedding. The shared hooks check each for errors and axe findings.

import { buildSampleWedding } from '../../dev/sampleWedding';
import { listScenes } from '../../dev/web/screenshotScenes';
import { createFamily } from '../family/support/workspaces';
import { openWedding } from './support/browsers';

const wedding = buildSampleWedding();
let page;

// Follows a history entry instead of reloading, which would parse the bundle for every page.
function showPath(path) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/${path}`);
}

beforeAll(async () => {
  page = await openWedding((await createFamily({ wedding, roles: [] })).admin);
});

test.each(listScenes(wedding.records))('$name has a heading and a title', async ({ path }) => {
  await showPath(path);

  await expect(page.getByRole('heading')).toBeVisible();
  expect(await page.title()).toMatch(/. · Toran$/);
});
