// Opens the four forms that are used most.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Tile from '../../components/Tile';
import TileRow from '../../components/TileRow';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { usePermissions } from '../../hooks/usePermissions';

const FORM_ROUTE_BY_ENTITY = {
  expense: 'ExpenseForm',
  payment: 'PaymentForm',
  cash_entry: 'CashForm',
  gift: 'GiftForm',
};

/** Renders nothing for a Viewer. */
export default function QuickActions() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  if (!usePermissions().canEdit) return null;

  return (
    <TileRow>
      {Object.entries(FORM_ROUTE_BY_ENTITY).map(([entity, route]) => (
        <Tile
          key={entity}
          {...ENTITY_APPEARANCE[entity]}
          label={t(`quick.${entity}`)}
          aria-label={t(`add.${entity}`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </TileRow>
  );
}
