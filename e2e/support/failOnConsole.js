// Fails a test during which the app logged an error or a warning.

import { format } from 'node:util';

// react-native-modal reads this deprecated API each time that it opens.
const KNOWN_LIBRARY_WARNING = /^InteractionManager has been deprecated/;

let loggedMessages = [];

function recordMessage(...values) {
  const message = format(...values);
  if (!KNOWN_LIBRARY_WARNING.test(message)) loggedMessages.push(message);
}

beforeEach(() => {
  loggedMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  if (loggedMessages.length > 0)
    throw new Error(`Unexpected console output:\n${loggedMessages.join('\n')}`);
});
