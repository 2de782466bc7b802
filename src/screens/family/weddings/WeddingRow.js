// One wedding that can be opened.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import { joinDetails } from '../../../utils/text';
import { useOpenWedding } from './useOpenWedding';

const APPEARANCE_BY_KIND = {
  family: { icon: 'account-group', color: 'purple' },
  local: { icon: 'cellphone-lock', color: 'teal' },
};

/** Takes a row of `useWeddingChoices`. */
export default function WeddingRow({ wedding, name, isFamily, isOpen, role }) {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const openWedding = useOpenWedding();
  const kind = isFamily ? 'family' : 'local';
  return (
    <ListRow
      leading={<IconDisc {...APPEARANCE_BY_KIND[kind]} />}
      title={name ?? t('common:entities.workspace')}
      subtitle={joinDetails(t(`weddings.${kind}`), role && t(`roles.${role}.label`))}
      trailing={isOpen && <Badge icon="check" tone="success" label={t('weddings.current')} />}
      hasChevron={!isOpen}
      onPress={() => (isOpen ? navigation.goBack() : openWedding(wedding))}
    />
  );
}
