// The signed-in account with sign-out and deletion, or the way to sign in.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import MenuRow from '../../../components/MenuRow';
import RowCard from '../../../components/RowCard';
import Section from '../../../components/Section';
import { useSheets } from '../../../components/sheets/SheetContext';
import { useServices } from '../../../contexts/AppContext';
import { useCloudAction } from '../../../hooks/useCloudAction';
import { useSession } from '../../../hooks/useFamilyStores';
import UnsentWarning from './UnsentWarning';

/** Renders nothing in a build without family mode. */
export default function AccountCard() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const { canStoreLocalWeddings } = useServices();
  const { askConfirmation } = useSheets();
  const { runAction } = useCloudAction();
  const { isAvailable, account, countUnsentEntries, signOut } = useSession();
  if (!isAvailable) return null;

  async function confirmAndSignOut() {
    const counts = await countUnsentEntries();
    const isConfirmed = await askConfirmation({
      tone: counts.operationCount + counts.uploadCount > 0 ? 'warning' : 'primary',
      icon: 'logout',
      title: t('signOut.title'),
      message: t(canStoreLocalWeddings ? 'signOut.keepsCopies' : 'signOut.erasesCopies'),
      details: <UnsentWarning {...counts} isKept={canStoreLocalWeddings} />,
      confirmLabel: t('signOut.action'),
      cancelLabel: t('signOut.cancel'),
    });
    if (isConfirmed) await signOut({ shouldEraseCopies: !canStoreLocalWeddings });
  }

  return (
    <Section title={t('account.title')}>
      {account ? (
        <RowCard>
          <ListRow
            leading={<Avatar name={account.email} />}
            title={account.email}
            subtitle={t('account.signedIn')}
          />
          <MenuRow
            icon="logout"
            title={t('signOut.action')}
            hasChevron={false}
            onPress={() => runAction('signOut', confirmAndSignOut)}
          />
          <MenuRow
            icon="account-remove-outline"
            title={t('deletion.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowCard>
      ) : (
        <RowCard>
          <MenuRow
            icon="login"
            title={t('onboarding:signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </RowCard>
      )}
    </Section>
  );
}
