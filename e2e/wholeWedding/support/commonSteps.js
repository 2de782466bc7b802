// Steps that several phases of the whole wedding use.

import { screen } from '@testing-library/react-native';
import { openFromMore } from '../../support/appFlows';
import { pressButton, pressRadio, pressTab, typeText } from '../../support/phoneDriver';

/** Types each text of `textsByLabel` into its field. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await typeText(label, text);
}

/** Imports every row of `file` as `kindName`, and returns to the dashboard. */
export async function importFile({ services }, kindName, file) {
  await openFromMore('Import');
  await pressRadio(kindName);
  services.queueDocument(file);
  await pressButton('Choose a file');
  await pressButton('Preview rows');
  await pressButton(/^Import \d+ /);
  await screen.findByText(/ imported$/);
  await pressButton('Done');
  await pressTab('Home');
}
