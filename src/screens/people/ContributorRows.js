// Each person's contribution, then the money that belongs to no person.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AmountText from '../../components/AmountText';
import Avatar from '../../components/Avatar';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import { calculateContributions, UNATTRIBUTED_IDS } from '../../domain/contributions';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { usePermissions } from '../../hooks/usePermissions';
import { joinDetails } from '../../utils/text';
import PendingBadge from '../family/PendingBadge';
import { getPersonColor, UNATTRIBUTED_APPEARANCE } from './peopleAppearance';

/** Every row opens the entries behind its amount. */
export default function ContributorRows({ records }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const { canEdit } = usePermissions();
  const contributions = calculateContributions(records);
  const sources = Object.keys(UNATTRIBUTED_IDS).filter(
    (source) => contributions[source].contributionPaise !== 0,
  );

  return (
    <RowCard>
      {contributions.people.map(({ person, contributionPaise, entryCount }) => (
        <ListRow
          key={person.id}
          leading={<Avatar name={person.name} color={getPersonColor(records, person)} />}
          title={person.name}
          subtitle={joinDetails(
            t('entryCount', { count: entryCount }),
            person.deleted_at && t('inTrash'),
          )}
          trailing={<AmountText paise={contributionPaise} />}
          onPress={() => openRecord(person)}
        >
          <PendingBadge recordId={person.id} />
        </ListRow>
      ))}
      {sources.map((source) => (
        <ListRow
          key={source}
          leading={<IconDisc {...UNATTRIBUTED_APPEARANCE[source]} />}
          title={t(`${source}.title`)}
          subtitle={t('notSettled')}
          trailing={<AmountText paise={contributions[source].contributionPaise} />}
          onPress={() =>
            navigation.navigate('ContributionEntries', { id: UNATTRIBUTED_IDS[source] })
          }
        />
      ))}
      {canEdit && (
        <ListRow
          leading={<IconDisc icon="plus" color="primary" />}
          title={t('person.add')}
          titleColor="primary"
          onPress={() => navigation.navigate('PersonForm')}
        />
      )}
    </RowCard>
  );
}
