// Performs the steps of a gallery scene in a Playwright page.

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

/**
 * Performs `steps`, whose format is in index.js, and leaves the app in `language`. Steps name
 * controls in English, so the language changes just before a final press: a sheet or toast keeps
 * the language in which it opened.
 */
export async function performSteps(page, steps, language) {
  const endsWithPress = isPressStep(steps.at(-1));
  for (const step of endsWithPress ? steps.slice(0, -1) : steps) await performStep(page, step);
  const control = endsWithPress && (await (await findControl(page, steps.at(-1))).elementHandle());
  await page.evaluate((code) => window.toranGallery.changeLanguage(code), language);
  if (control) await control.click();
}

/** Imitates the system text size. Headings and labels of 11 px are capped, as they are in the app. */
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
