// The error or hint under a field.

import AppText from '../AppText';

/** An `error` replaces the `hint`; renders nothing without either. */
export default function FieldMessage({ error, hint }) {
  if (!error && !hint) return null;
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'error' : 'textSecondary'}
    >
      {error ?? hint}
    </AppText>
  );
}
