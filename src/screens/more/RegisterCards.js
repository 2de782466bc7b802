// Opens the gold, shopping and gift registers, with a figure for each.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconDisc from '../../components/IconDisc';
import TileRow from '../../components/TileRow';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import { summarizeGold, summarizeShopping } from '../../domain/registerTotals';
import { useRecords } from '../../hooks/useWorkspace';
import { formatWeight } from '../../utils/weightText';

const MIN_CARD_WIDTH = 84;

function RegisterCard({ route, entity, title, summary }) {
  const { t } = useTranslation('more');
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate(route)} style={styles.card}>
      <IconDisc {...ENTITY_APPEARANCE[entity]} />
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {summary || t('nothingYet')}
        </AppText>
      </View>
    </Card>
  );
}

/** The cards wrap when the system text is large. */
export default function RegisterCards() {
  const { t } = useTranslation('more');
  const records = useRecords();
  const { milligrams } = summarizeGold(records.listActive('gold_purchase'));
  const { boughtCount, itemCount } = summarizeShopping(records.listActive('shopping_item'));
  const giftCount = records.listActive('gift').length;
  return (
    <TileRow minCellWidth={MIN_CARD_WIDTH}>
      <RegisterCard
        route="Gold"
        entity="gold_purchase"
        title={t('gold')}
        summary={milligrams > 0 && formatWeight(milligrams, t)}
      />
      <RegisterCard
        route="Shopping"
        entity="shopping_list"
        title={t('shopping')}
        summary={itemCount > 0 && t('boughtCount', { boughtCount, itemCount })}
      />
      <RegisterCard
        route="Gifts"
        entity="gift"
        title={t('gifts')}
        summary={giftCount > 0 && t('giftCount', { count: giftCount })}
      />
    </TileRow>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md, paddingRight: SPACING.xs },
});
