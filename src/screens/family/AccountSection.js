// The weddings and the account, as sections of Settings.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import MenuRow from '../../components/MenuRow';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { useServices } from '../../contexts/AppContext';
import AccountCard from './account/AccountCard';
import StartWeddingRow from './weddings/StartWeddingRow';

/** Renders two titled sections. */
export default function AccountSection() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const { canStoreLocalWeddings } = useServices();
  return (
    <>
      <Section title={t('weddings.title')}>
        <RowCard>
          <MenuRow
            icon="swap-horizontal"
            title={t('weddings.switch')}
            onPress={() => navigation.navigate('Weddings')}
          />
          {canStoreLocalWeddings && <StartWeddingRow />}
        </RowCard>
      </Section>
      <AccountCard />
    </>
  );
}
