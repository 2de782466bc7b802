// Explains what deleting the account does, and deletes it.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ScrollScreen from '../../../components/layout/ScrollScreen';
import { useSheets } from '../../../components/sheets/SheetContext';
import { useServices } from '../../../contexts/AppContext';
import { useCloudAction } from '../../../hooks/useCloudAction';
import { useSession } from '../../../hooks/useFamilyStores';
import { useNotices } from '../../../hooks/useNotices';
import FactList from '../FactList';
import StatusHeader from '../StatusHeader';
import UnsentWarning from './UnsentWarning';

const CONSEQUENCES = [
  { key: 'signIn', icon: 'email-remove-outline', color: 'coral' },
  { key: 'entries', icon: 'book-open-variant', color: 'indigo' },
  { key: 'lastAdmin', icon: 'shield-account', color: 'purple' },
  { key: 'soleMember', icon: 'cellphone-arrow-down', color: 'teal' },
];

/** A refused deletion changes nothing and says why. */
export default function DeleteAccountScreen() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const { canStoreLocalWeddings } = useServices();
  const { askConfirmation } = useSheets();
  const { showSuccess } = useNotices();
  const { account, countUnsentEntries, deleteAccount } = useSession();
  const [errorMessage, setErrorMessage] = useState(null);
  const { runAction, runningAction } = useCloudAction(setErrorMessage);

  async function confirmAndDelete() {
    setErrorMessage(null);
    const isConfirmed = await askConfirmation({
      tone: 'error',
      icon: 'account-remove-outline',
      details: <UnsentWarning {...await countUnsentEntries()} />,
      ...t('deletion.prompt', { returnObjects: true }),
    });
    if (!isConfirmed) return;
    await deleteAccount({ canStoreLocalWedding: Boolean(canStoreLocalWeddings) });
    showSuccess(t('deletion.done'));
  }

  // An open local wedding keeps its navigator, and with it this screen, after the account is gone.
  useEffect(() => {
    if (!account && navigation.canGoBack()) navigation.goBack();
  }, [account, navigation]);

  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button
        variant="danger"
        label={t('deletion.action')}
        isBusy={runningAction !== null}
        onPress={() => runAction('delete', confirmAndDelete)}
      />
    </>
  );
  return (
    <ScrollScreen title={t('deletion.title')} footer={account && footer}>
      <StatusHeader
        icon="account-remove-outline"
        tone="error"
        title={t('deletion.heading')}
        message={account?.email}
      />
      <FactList keyPrefix="deletion.facts" facts={CONSEQUENCES} />
    </ScrollScreen>
  );
}
