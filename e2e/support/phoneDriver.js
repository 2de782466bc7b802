// Renders the whole app and operates it as a user does: by role and label.

import { setTimeout as waitForMs } from 'node:timers/promises';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { storeWedding } from '../../dev/weddingBuilder';

// Covers the mocked native animations, which finish after one frame.
const ANIMATION_SETTLE_MS = 40;

configure({ asyncUtilTimeout: 15_000 });

// The app runs on real timers, and in family mode the server pushes updates. Either can render
// between two steps, so updates cannot be confined to `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Runs `action`, then lets the promises and animations that it started finish. */
export async function runAndSettle(action) {
  await act(async () => action());
  await act(() => waitForMs(ANIMATION_SETTLE_MS));
}

// A handler that opens a sheet resolves only when the sheet closes, so its promise is not awaited.
function dispatchEvent(element, eventName, ...data) {
  return runAndSettle(() => {
    fireEvent(element, eventName, ...data);
  });
}

/** Starts the app, with the wedding of `builder` stored first when given. Resolves to its services. */
export async function launchApp({ builder, services = createFakeServices() } = {}) {
  if (builder) await storeWedding(services.keyValueStorage, builder);
  render(<App services={services} />);
  await runAndSettle(() => {});
  return services;
}

/** Closes the app and starts it again on the same `services`. */
export async function restartApp(services) {
  await screen.unmountAsync();
  return launchApp({ services });
}

/** Presses the control that has `role` and whose label or text is `name`. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await dispatchEvent(control, 'press');
}

/** Presses a button or a row. */
export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses a bottom tab or a segment. */
export function pressTab(name) {
  return pressControl('tab', name);
}

/** Presses a choice chip, a category tile or an option in a sheet. */
export function pressRadio(name) {
  return pressControl('radio', name);
}

/** Turns the switch labelled `label` on or off. */
export async function setSwitch(label, isOn) {
  const control = await screen.findByRole('switch', { name: label });
  await dispatchEvent(control, 'valueChange', isOn);
}

/** Replaces the text of the field labelled `label`. */
export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await dispatchEvent(input, 'changeText', text);
}

/** Opens the field or filter labelled `label` and chooses `optionName` in its sheet. */
export async function selectOption(label, optionName) {
  await pressButton(new RegExp(`^${label}: `));
  await pressRadio(optionName);
}

/** Opens the date or time field labelled `label` and enters `value` in the fake picker. */
export async function selectDate(label, value) {
  await pressButton(new RegExp(`^${label}: `));
  await typeText('Picker value', value);
  await pressButton('Confirm picker');
}

/** Resolves once no visible text matches `text`. */
export function waitUntilGone(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}
