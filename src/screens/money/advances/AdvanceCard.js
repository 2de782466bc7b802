// The advances that a duplicate warning is about.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AmountText from '../../../components/AmountText';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import { RADII, SPACING } from '../../../constants/theme';
import { describeAdvance } from './advanceSummary';

const MAX_ROW_COUNT = 3;

/** With `onOpen`, pressing an advance calls it with the advance's first payment. */
export default function AdvanceCard({ records, advances, onOpen }) {
  const { t } = useTranslation('payments');
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.warningContainer }]}>
      {advances.slice(0, MAX_ROW_COUNT).map((advance) => {
        const { payerName, ...textProps } = describeAdvance(records, advance);
        return (
          <ListRow
            key={advance.firstPayment.id}
            leading={<Avatar name={payerName} color="gold" />}
            {...textProps}
            trailing={<AmountText paise={advance.amountPaise} />}
            onPress={onOpen && (() => onOpen(advance.firstPayment))}
          />
        );
      })}
      {advances.length > MAX_ROW_COUNT && (
        <AppText variant="caption" color="textSecondary" align="center" style={styles.overflow}>
          {t('duplicate.more', { number: advances.length - MAX_ROW_COUNT })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  overflow: { paddingBottom: SPACING.md },
});
