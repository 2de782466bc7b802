// Logs a missing translation key or interpolation value as an error, which fails the running test.

import i18n from '../../src/i18n';

Object.assign(i18n.options, {
  saveMissing: true,
  missingKeyHandler: (languages, namespace, key) =>
    console.error(`Missing translation key ${namespace}:${key}`),
  missingInterpolationHandler: (text, [placeholder]) =>
    console.error(`Missing interpolation value ${placeholder} in "${text}"`),
});
