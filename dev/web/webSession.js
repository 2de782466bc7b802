// Steps in the web client that its tests, screenshots and benchmark share.

import { readSignInCode } from '../../e2e/family/support/mailbox';

/** The options of a Playwright browser context: a laptop in India. */
export const CONTEXT_OPTIONS = {
  viewport: { width: 1440, height: 900 },
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
  reducedMotion: 'reduce',
};

/** Returns the locator of the element with `role` and exactly the accessible `name`. */
export function getByRole(scope, role, name) {
  return scope.getByRole(role, { name, exact: true });
}

/** Clicks the button named `name`. */
export function pressButton(scope, name) {
  return getByRole(scope, 'button', name).first().click();
}

/** Follows the sidebar's link `name`. */
export function openSection(page, name) {
  return getByRole(page.getByRole('navigation'), 'link', name).click();
}

/** Replaces the text of the field labelled `label`. */
export function fillField(page, label, text) {
  return getByRole(page, 'textbox', label).fill(text);
}

/** On the start page, signs in as `email` with the code from the mail sink. */
export async function signIn(page, email) {
  await fillField(page, 'E-mail address', email);
  await page.keyboard.press('Enter');
  await getByRole(page, 'textbox', '6-digit code').waitFor();
  await fillField(page, '6-digit code', await readSignInCode(email));
}

/** Resolves once a wedding is open and has nothing left to send or receive. */
export function waitForSync(page) {
  return getByRole(page, 'button', 'Sync: Up to date').waitFor();
}

/** Opens the expense form from the page header and fills it in, without saving. */
export async function fillExpense(page, description, rupees) {
  await pressButton(page, 'Add expense');
  await fillField(page, 'Amount', String(rupees));
  await getByRole(page, 'radio', 'Catering').click();
  await fillField(page, 'Description', description);
}

/** Shows `path` through a history entry, which is much faster than loading the page again. */
export function showPath(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/${path}`);
}
