// The handover of the lock between tabs, on in-memory Web Locks and BroadcastChannel.

import pull from 'lodash/pull';
import { createTabLock, HANDOVER_TIMEOUT_MS } from '../tabLock';

function createLockManager() {
  const queue = [];
  let isHeld = false;

  function grantNext() {
    isHeld = queue.length > 0;
    queue.shift()?.({}).then(grantNext);
  }

  return {
    // What the browser does when the holder's tab closes or reloads.
    releaseHeldLock: grantNext,
    async request(name, { ifAvailable, signal }, callback) {
      if (ifAvailable && isHeld) return callback(null);
      queue.push(callback);
      signal?.addEventListener('abort', () => pull(queue, callback));
      return isHeld || grantNext();
    },
  };
}

function createBrowser() {
  const locks = createLockManager();
  const channels = [];

  function openTab({ hidden = false } = {}) {
    const channel = new EventTarget();
    channel.postMessage = (data) => {
      for (const other of channels.filter((candidate) => candidate !== channel))
        other.dispatchEvent(Object.assign(new Event('message'), { data }));
    };
    channels.push(channel);
    const document = Object.assign(new EventTarget(), { hidden });
    return { ...createTabLock({ locks, channel, document }), document };
  }

  return { locks, openTab };
}

async function requestHandover(tab) {
  tab.getState().requestHandover();
  await jest.advanceTimersByTimeAsync(0);
}

function listStatuses(tabs) {
  return tabs.map((tab) => tab.getState().status);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('of three tabs, the one that requests the handover acquires the lock', async () => {
  const { openTab } = createBrowser();
  const tabs = [openTab(), openTab(), openTab()];

  await requestHandover(tabs[2]);

  expect(listStatuses(tabs)).toEqual(['inactive', 'inactive', 'active']);
});

test('the lock is held, and writes are allowed, until the app has stopped', async () => {
  const { openTab } = createBrowser();
  const tabs = [openTab(), openTab()];
  tabs[0].setState({ stopApp: () => new Promise((resolve) => setTimeout(resolve, 1000)) });

  await requestHandover(tabs[1]);
  expect(listStatuses(tabs)).toEqual(['releasing', 'inactive']);
  expect(tabs[0].getState().lockSignal.aborted).toBe(false);

  await jest.advanceTimersByTimeAsync(1000);
  expect(listStatuses(tabs)).toEqual(['inactive', 'active']);
  expect(tabs[0].getState().lockSignal.aborted).toBe(true);
});

test('a request that gets no response times out', async () => {
  const { openTab } = createBrowser();
  const tabs = [openTab(), openTab()];
  tabs[0].setState({ stopApp: () => new Promise(() => {}) });

  await requestHandover(tabs[1]);
  await jest.advanceTimersByTimeAsync(HANDOVER_TIMEOUT_MS);

  expect(tabs[1].getState().handoverStatus).toBe('timeout');
});

test('a hidden tab does not take the lock while the active tab reloads', () => {
  const { locks, openTab } = createBrowser();
  openTab();
  const hiddenTab = openTab({ hidden: true });

  locks.releaseHeldLock();

  expect(listStatuses([hiddenTab, openTab()])).toEqual(['inactive', 'active']);
});

test('a hidden tab takes the free lock when it becomes visible', () => {
  const { locks, openTab } = createBrowser();
  openTab();
  const tab = openTab({ hidden: true });
  locks.releaseHeldLock();

  tab.document.hidden = false;
  tab.document.dispatchEvent(new Event('visibilitychange'));

  expect(tab.getState().status).toBe('active');
});
