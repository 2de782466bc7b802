// What the vendor list shows before its first vendor.

import { useTranslation } from 'react-i18next';
import EmptyListState from '../shared/EmptyListState';

/** A Viewer gets no action. */
export default function NoVendorsState({ onAdd }) {
  const { t } = useTranslation('vendors');
  return (
    <EmptyListState
      entity="vendor"
      textKey="vendors:empty"
      addAction={{ label: t('add'), onPress: onAdd }}
    />
  );
}
