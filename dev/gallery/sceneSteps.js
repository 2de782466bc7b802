// Performs the steps of a gallery scene in a Playwright page.

import dropRightWhile from 'lodash/dropRightWhile';

// Replaces a final wait for English text.
const TRANSLATED_TEXT_WAIT_MS = 2_000;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

function locateControls(page, roles, options) {
  return roles.map((role) => page.getByRole(role, options)).reduce((all, next) => all.or(next));
}

// A row's name is its whole text, so a partial match serves when no name matches exactly.
async function findControl(page, step) {
  const { role, name } = typeof step === 'string' ? { name: step } : step;
  const roles = role ? [role] : CONTROL_ROLES;
  const partialMatches = locateControls(page, roles, { name });
  await partialMatches.first().waitFor();
  const exactMatches = locateControls(page, roles, { name, exact: true });
  return ((await exactMatches.count()) > 0 ? exactMatches : partialMatches).first();
}

// A control's name changes with the language, and its index among all controls does not.
async function locateByIndex(control) {
  const index = await control.evaluate((element) =>
    [...document.querySelectorAll('[role]')].indexOf(element),
  );
  return control.page().locator('[role]').nth(index);
}

function isPressStep(step) {
  return typeof step === 'string' || Boolean(step?.name);
}

async function performStep(page, step) {
  if (isPressStep(step)) return (await findControl(page, step)).click();
  if (step.label) return page.getByLabel(step.label, { exact: true }).last().fill(step.text);
  if (step.waitFor) return page.getByText(step.waitFor).last().waitFor();
  if (step.scrollTo)
    return page
      .getByText(step.scrollTo)
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return page.evaluate((index) => window.toranGallery.runFunctionStep(index), step.functionIndex);
}

/** Performs `steps` in English; see the scene format in index.js. */
export async function performSteps(page, steps) {
  for (const step of steps) await performStep(page, step);
}

/**
 * Like `performSteps`, and leaves the app in `language`. Steps name controls in English, so the
 * language changes just before a final press: a sheet or toast keeps the language in which it opened.
 */
export async function performTranslatedSteps(page, steps, language) {
  const changeLanguage = () =>
    page.evaluate((code) => window.toranGallery.changeLanguage(code), language);
  const actionSteps = dropRightWhile(steps, 'waitFor');
  if (!isPressStep(actionSteps.at(-1))) {
    await performSteps(page, steps);
    await changeLanguage();
    return;
  }
  await performSteps(page, actionSteps.slice(0, -1));
  const control = await locateByIndex(await findControl(page, actionSteps.at(-1)));
  await changeLanguage();
  await control.click();
  if (actionSteps.length < steps.length) await page.waitForTimeout(TRANSLATED_TEXT_WAIT_MS);
}

/** Imitates the system text size. A browser has no `maxFontSizeMultiplier`, so the caps are approximate. */
export function scaleText(page, textScale) {
  return page.evaluate((scale) => {
    const elements = [...document.querySelectorAll('[dir], [dir] span, input, textarea')];
    const sizes = elements.map((element) => parseFloat(getComputedStyle(element).fontSize));
    elements.forEach((element, index) => {
      const size = sizes[index];
      const isIcon = getComputedStyle(element).fontFamily.includes('material');
      if (size > 28 || isIcon) return;
      const isCapped = size >= 18 || size <= 11 || element.closest('[role=tab]');
      element.style.fontSize = `${size * (isCapped ? Math.min(scale, 1.2) : scale)}px`;
      element.style.lineHeight = '1.4';
    });
  }, textScale);
}
