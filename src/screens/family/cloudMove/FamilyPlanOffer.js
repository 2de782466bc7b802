// Offers the family plan for a local wedding: sign in, buy a year, then move to the cloud.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import MenuRow from '../../../components/MenuRow';
import RowCard from '../../../components/RowCard';
import { useSession } from '../../../hooks/useFamilyStores';
import FactList from '../FactList';
import PlanCard from '../plan/PlanCard';
import MovePreparation from './MovePreparation';

const BENEFITS = [
  { key: 'people', icon: 'account-group', color: 'purple' },
  { key: 'sync', icon: 'cellphone-link', color: 'indigo' },
  { key: 'receipts', icon: 'cloud-lock-outline', color: 'teal' },
  { key: 'lapse', icon: 'book-lock-open-outline', color: 'green' },
];

/** Until the user signs in, it calls neither the server nor the app store. */
export default function FamilyPlanOffer() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const { isAvailable, account } = useSession();
  return (
    <>
      {!isAvailable && <PlanCard note={t('signIn:unavailable.title')} />}
      {isAvailable && !account && (
        <PlanCard note={t('offer.steps')}>
          <Button
            variant="inverse"
            label={t('offer.signIn')}
            onPress={() => navigation.navigate('SignIn', { next: 'back' })}
          />
        </PlanCard>
      )}
      {isAvailable && account && <MovePreparation />}
      <FactList keyPrefix="offer.benefits" facts={BENEFITS} />
      {isAvailable && (
        <RowCard>
          <MenuRow
            icon="email-open-outline"
            title={t('offer.invited')}
            subtitle={t('offer.invitedHint')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </RowCard>
      )}
    </>
  );
}
