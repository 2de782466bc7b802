// The gold register: total value, grams by purity, and every purchase.

import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AmountText from '../../../components/AmountText';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import HeadlineAmount from '../../../components/HeadlineAmount';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import { ENTITY_APPEARANCE } from '../../../constants/appearance';
import { SPACING } from '../../../constants/theme';
import { toMilligrams } from '../../../domain/gold';
import { formatRupees } from '../../../domain/money';
import { summarizeGold } from '../../../domain/registerTotals';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useRecords } from '../../../hooks/useWorkspace';
import { formatShortDate } from '../../../utils/dateFormats';
import { sortNewestFirst } from '../../../utils/daySections';
import { joinDetails } from '../../../utils/text';
import { formatWeight } from '../../../utils/weightText';
import PendingBadge from '../../family/PendingBadge';
import EmptyListState from '../../shared/EmptyListState';
import RegisterScreen from '../RegisterScreen';

const PurchaseRow = memo(function PurchaseRow({ purchase, jeweller }) {
  const { t } = useTranslation('gold');
  const openRecord = useOpenRecord();
  const weight = formatWeight(toMilligrams(purchase.grams), t);
  return (
    <ListRow
      leading={<IconDisc {...ENTITY_APPEARANCE.gold_purchase} />}
      title={purchase.item}
      subtitle={joinDetails(weight, purchase.purity)}
      trailing={
        <>
          <AmountText paise={purchase.total_paise} />
          <AppText variant="caption" color="textSecondary">
            {formatShortDate(purchase.date)}
          </AppText>
        </>
      }
      onPress={() => openRecord(purchase)}
    >
      {jeweller && (
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {jeweller.name}
        </AppText>
      )}
      <PendingBadge recordId={purchase.id} />
    </ListRow>
  );
});

function PurityCard({ purity, milligrams }) {
  const { t } = useTranslation('gold');
  const weight = formatWeight(milligrams, t);
  return (
    <Card accessible role="group" aria-label={`${purity}: ${weight}`} style={styles.purityCard}>
      <AppText variant="captionStrong" color="warning">
        {purity}
      </AppText>
      <AppText variant="subheading" color={milligrams > 0 ? 'text' : 'textSecondary'}>
        {weight}
      </AppText>
    </Card>
  );
}

function GoldTotals({ milligrams, totalPaise, payablePaise }) {
  const { t } = useTranslation('gold');
  return (
    <View>
      <HeadlineAmount
        label={joinDetails(t('totalValue'), formatWeight(milligrams, t))}
        paise={totalPaise}
        color="onGradientAccent"
      />
      {payablePaise !== totalPaise && (
        <AppText variant="caption" color="onGradient">
          {t('totalPayable', { amount: formatRupees(payablePaise) })}
        </AppText>
      )}
    </View>
  );
}

/** A row shows the purchase's value before tax and old gold, so the rows add up to the headline. */
export default function GoldScreen() {
  const { t } = useTranslation('gold');
  const navigation = useNavigation();
  const records = useRecords();
  const activePurchases = records.listActive('gold_purchase');
  const purchases = useMemo(() => sortNewestFirst(activePurchases), [activePurchases]);
  const summary = summarizeGold(activePurchases);
  const handleAdd = () => navigation.navigate('GoldForm');
  return (
    <RegisterScreen
      namespace="gold"
      hasRecords={purchases.length > 0}
      onAdd={handleAdd}
      hero={<GoldTotals {...summary} />}
      header={
        <View style={styles.purities}>
          {summary.purities.map(({ purity, milligrams }) => (
            <PurityCard key={purity} purity={purity} milligrams={milligrams} />
          ))}
        </View>
      }
      items={purchases}
      renderRow={(purchase) => (
        <PurchaseRow
          purchase={purchase}
          jeweller={records.getRecord('vendor', purchase.vendor_id)}
        />
      )}
      empty={
        <EmptyListState
          entity="gold_purchase"
          textKey="gold:empty"
          addAction={{ label: t('add'), onPress: handleAdd }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  purities: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  purityCard: { flexGrow: 1, minWidth: 84, gap: 0, padding: SPACING.md },
});
