// Steps that the report tests share.

import { waitFor } from '@testing-library/react-native';
import { pressButton } from './phoneDriver';

/** Shares the open report as `formatName`, and resolves to the one item that `sharedItems` then holds. */
export async function shareOpenReport(formatName, sharedItems) {
  await pressButton(`Share as ${formatName}`);
  await waitFor(() => expect(sharedItems).toHaveLength(1));
  return sharedItems[0];
}
