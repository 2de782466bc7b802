// Jest matchers for Playwright locators and pages. All of them are asynchronous.

import axe from 'axe-core';

const FAILING_IMPACTS = ['serious', 'critical'];

async function matchState(locator, state) {
  try {
    await locator.filter({ visible: true }).first().waitFor({ state });
    return { pass: true };
  } catch (error) {
    const snapshot = await locator.page().locator('body').ariaSnapshot();
    return { pass: false, message: () => `${error.message}\n\n${snapshot}` };
  }
}

expect.extend({
  toBeVisible: (locator) => matchState(locator, 'visible'),
  toBeHidden: (locator) => matchState(locator, 'hidden'),

  async toBeAccessible(page) {
    await page.evaluate(`if (!window.axe) { ${axe.source} }; undefined`);
    const { violations } = await page.evaluate(
      "axe.run({ resultTypes: ['violations'], preload: false, iframes: false })",
    );
    const findings = violations
      .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
      );
    return { pass: findings.length === 0, message: () => [page.url(), ...findings].join('\n\n') };
  },
});
