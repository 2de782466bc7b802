// A short note in place of a section's rows.

import AppText from './AppText';
import Card from './Card';

/** For a section of a screen; a whole empty list uses EmptyState. */
export default function EmptyCard({ message }) {
  return (
    <Card>
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
    </Card>
  );
}
