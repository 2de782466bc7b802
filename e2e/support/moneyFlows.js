// Steps and queries that the expense, payment and cash tests share.

import { fireEvent, screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { launchApp, pressButton, pressTab, runAndSettle, typeText } from './phoneDriver';

export const VENDOR_NAME = 'Raja Band';

/** Returns a builder whose only vendor, and so the default of payments and dues, is VENDOR_NAME. */
export function buildWeddingWithVendor(vendorValues) {
  const builder = createWeddingBuilder();
  builder.createRecord('vendor', { name: VENDOR_NAME, ...vendorValues });
  return builder;
}

/** Starts the app and opens `section` of the Money tab. Resolves to the services. */
export async function openMoneySection(builder, section) {
  const services = await launchApp({ builder });
  await pressTab('Money');
  await pressTab(section);
  return services;
}

/** Closes every stacked screen and opens the Home tab. */
export async function openDashboard() {
  while (screen.queryByRole('button', { name: 'Back' })) await pressButton('Back');
  await pressTab('Home');
}

/** Returns to the dashboard and resolves to the amount of its total `label`. */
export async function readDashboardTotal(label) {
  await openDashboard();
  const { props } = await screen.findByLabelText(new RegExp(`^${label}: `));
  return (props['aria-label'] ?? props.accessibilityLabel).split(': ')[1];
}

/** Reverses the entry whose detail screen is open. */
export async function reverseOpenEntry(reason) {
  await pressButton('Correct entry');
  await typeText('Reason', reason);
  await pressButton('Reverse entry');
}

/** Presses the button `name` twice before the app renders again. */
export function pressButtonTwice(name) {
  const button = screen.getByRole('button', { name });
  return runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
