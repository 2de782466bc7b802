// Fails a test during which the app logged an error or a warning.

import { format } from 'node:util';

// react-native-modal and React Navigation's stack read this deprecated API.
const KNOWN_LIBRARY_WARNING = /^InteractionManager has been deprecated/;

const loggedMessages = [];

function recordMessage(...values) {
  const message = format(...values);
  if (!KNOWN_LIBRARY_WARNING.test(message)) loggedMessages.push(message);
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const messages = loggedMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
