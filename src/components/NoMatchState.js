// What a list shows when its search or filters match nothing.

import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

/** `onClear` resets the search and the filters. */
export default function NoMatchState({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      isBelowFilters
      icon="magnify"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('actions.clearFilters'), variant: 'tonal', onPress: onClear }}
    />
  );
}
