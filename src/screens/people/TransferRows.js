// Proposed transfers, each with the button that records it.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AmountText from '../../components/AmountText';
import Button from '../../components/Button';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { formatRupees } from '../../domain/money';
import { usePermissions } from '../../hooks/usePermissions';

function TransferRow({ payer, recipient, amountPaise }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  const transfer = t('settle.transfer', { payer: payer.name, recipient: recipient.name });
  const handleRecord = () =>
    navigation.navigate('ReimbursementForm', { payerId: payer.id, recipientId: recipient.id });
  return (
    <ListRow
      leading={<IconDisc {...ENTITY_APPEARANCE.reimbursement} />}
      title={transfer}
      trailing={
        canEdit && (
          <Button
            isCompact
            variant="tonal"
            label={t('settle.record')}
            aria-label={t('settle.recordTransfer', { transfer, amount: formatRupees(amountPaise) })}
            onPress={handleRecord}
          />
        )
      }
    >
      <AmountText
        paise={amountPaise}
        variant="captionStrong"
        color="textSecondary"
        maxFontSizeMultiplier={1.6}
        style={styles.amount}
      />
    </ListRow>
  );
}

/** `transfers` come from `calculateSettlement`. */
export default function TransferRows({ transfers }) {
  return (
    <RowCard>
      {transfers.map((transfer) => (
        <TransferRow key={`${transfer.payer.id}/${transfer.recipient.id}`} {...transfer} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  amount: { maxWidth: '100%' },
});
