// Opens the four forms that are used most.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Tile from '../../components/Tile';
import TileRow from '../../components/TileRow';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { FORM_ROUTE_BY_ENTITY } from '../../constants/recordRoutes';
import { usePermissions } from '../../hooks/usePermissions';

const QUICK_ENTITIES = ['expense', 'payment', 'cash_entry', 'gift'];

/** Renders nothing for a Viewer. */
export default function QuickActions() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  if (!usePermissions().canEdit) return null;

  return (
    <TileRow>
      {QUICK_ENTITIES.map((entity) => (
        <Tile
          key={entity}
          {...ENTITY_APPEARANCE[entity]}
          label={t(`quick.${entity}`)}
          aria-label={t(`add.${entity}`)}
          onPress={() => navigation.navigate(FORM_ROUTE_BY_ENTITY[entity])}
        />
      ))}
    </TileRow>
  );
}
