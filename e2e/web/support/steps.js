// Steps and queries that the web tests share.

import { fillExpense, getByRole, pressButton } from '../../../dev/web/webSession';
import { readRecords } from '../../family/support/workspaces';

/** Adds an expense from the page header, saving it with Enter. */
export async function addExpense(page, description, rupees) {
  const pageUrl = page.url();
  await fillExpense(page, description, rupees);
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  // The browser leaves the form's history entry asynchronously, after the dialog has closed.
  await page.waitForURL(pageUrl);
}

// On a machine with only a loopback interface, Chromium is always offline and fires neither event.
async function setNetworkState(page, state) {
  await page.context().setOffline(state === 'offline');
  await page.evaluate((eventName) => window.dispatchEvent(new Event(eventName)), state);
}

/** Turns the browser's network off, and waits until the app shows that. */
export async function disconnectNetwork(page) {
  await setNetworkState(page, 'offline');
  await getByRole(page, 'button', 'Sync: Offline').waitFor();
}

/** Restores the network of `page`. */
export function reconnectNetwork(page) {
  return setNetworkState(page, 'online');
}

/** Returns the locator of the table rows that contain `text`. */
export function getRow(page, text) {
  return page.getByRole('row').filter({ hasText: text });
}

/** Resolves to the titles of the rendered table rows, in order. */
export function listRowTitles(page) {
  return page.getByRole('table').getByRole('link').allTextContents();
}

/** Resolves to the descriptions of the expenses that the server has stored. */
export async function listServerExpenses(workspaceId) {
  return (await readRecords(workspaceId)).listAll('expense').map(({ description }) => description);
}

/** Runs `openPicker` and answers the file picker with `file`, `{ name, mimeType, buffer }`. */
export async function chooseFile(page, openPicker, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(file);
}

/** Resolves to everything in the origin's localStorage and IndexedDB, as text. */
export async function readBrowserStorage(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** Overwrites each stored value of the wedding `workspaceId` with invalid JSON. */
export async function corruptStoredWedding(page, workspaceId) {
  const database = await page.evaluateHandle(
    () =>
      new Promise((resolve) => {
        indexedDB.open('toran').onsuccess = ({ target }) => resolve(target.result);
      }),
  );
  await database.evaluate((connection, id) => {
    const store = connection.transaction('values', 'readwrite').objectStore('values');
    store.getAllKeys().onsuccess = ({ target }) =>
      target.result.filter((key) => key.includes(id)).forEach((key) => store.put('{', key));
    return new Promise((resolve) =>
      store.transaction.addEventListener('complete', () => resolve()),
    );
  }, workspaceId);
}

/** Presses "Sign out", confirms, and waits for the session to end. */
export async function signOut(page) {
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await getByRole(page, 'button', 'Send code').waitFor();
  await page.waitForFunction(() => localStorage.length === 0);
}
