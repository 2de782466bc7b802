// Who should pay whom to reach the agreed shares.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import EmptyCard from '../../components/EmptyCard';
import Section from '../../components/Section';
import { calculateSettlement } from '../../domain/settlement';
import { usePermissions } from '../../hooks/usePermissions';
import TransferRows from './TransferRows';

/** Explains shares until someone has one. */
export default function SettlementSection({ records }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  const { hasShares, transfers } = calculateSettlement(records);
  const action = {
    label: t(hasShares ? 'shares.edit' : 'shares.set'),
    onPress: () => navigation.navigate('SharesForm'),
  };
  return (
    <Section title={t('settle.title')} action={canEdit && action}>
      {!hasShares && (
        <EmptyCard message={t(canEdit ? 'settle.noShares' : 'settle.noSharesViewer')} />
      )}
      {hasShares && transfers.length === 0 && (
        <Banner tone="success" title={t('settle.doneTitle')} message={t('settle.doneMessage')} />
      )}
      <TransferRows transfers={transfers} />
    </Section>
  );
}
