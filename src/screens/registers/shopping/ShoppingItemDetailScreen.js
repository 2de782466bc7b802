// One shopping item, and the expense that buying it created.

import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import DetailCard from '../../../components/DetailCard';
import HeadlineAmount from '../../../components/HeadlineAmount';
import HeroTitle from '../../../components/layout/HeroTitle';
import TileRow from '../../../components/TileRow';
import { formatRupees } from '../../../domain/money';
import { useRecords } from '../../../hooks/useWorkspace';
import { joinDetails } from '../../../utils/text';
import LinkedEntries from '../../money/details/LinkedEntries';
import RecordDetailScreen from '../../shared/RecordDetailScreen';
import { useDetailRows } from '../../shared/useDetailRows';
import { describeVariance } from './shoppingText';
import { useSetBought } from './useSetBought';

function PurchaseButtons({ item }) {
  const { t } = useTranslation('shopping');
  const setBought = useSetBought();
  if (!item.bought)
    return (
      <Button icon="check" label={t('purchase.markBought')} onPress={() => setBought(item, true)} />
    );
  return (
    <TileRow minCellWidth={140}>
      <Button variant="tonal" label={t('untick.confirm')} onPress={() => setBought(item, false)} />
      <Button
        label={t(item.expense_id ? 'purchase.changeCost' : 'purchase.addCost')}
        onPress={() => setBought(item, true)}
      />
    </TileRow>
  );
}

/** `record` is the item. */
export default function ShoppingItemDetailScreen({ record: item }) {
  const { t } = useTranslation('shopping');
  const records = useRecords();
  const { buildLinkRow } = useDetailRows(records);
  const expense = records.getRecord('expense', item.expense_id);
  const hasEstimate = item.est_paise > 0;

  return (
    <RecordDetailScreen
      record={item}
      formRoute="ShoppingItemForm"
      trashConsequence={expense && t('item.trash', { amount: formatRupees(expense.amount_paise) })}
      hero={
        <>
          <HeroTitle
            title={item.name}
            subtitle={t(item.bought ? 'status.bought' : 'status.toBuy')}
          />
          {expense && <HeadlineAmount label={t('purchase.cost')} paise={expense.amount_paise} />}
          {!expense && hasEstimate && (
            <HeadlineAmount label={t('item.estimate')} paise={item.est_paise} />
          )}
        </>
      }
      footer={<PurchaseButtons item={item} />}
    >
      <DetailCard
        rows={[
          buildLinkRow('shopping_list', item.list_id),
          { label: t('item.quantity'), value: String(item.qty) },
          {
            label: t('item.estimate'),
            value:
              expense &&
              hasEstimate &&
              joinDetails(formatRupees(item.est_paise), describeVariance(item, t)),
          },
          buildLinkRow('person', item.assignee_id, t('item.assignee')),
        ]}
      />
      <LinkedEntries records={records} entries={[expense]} title={t('common:entities.expense')} />
    </RecordDetailScreen>
  );
}
