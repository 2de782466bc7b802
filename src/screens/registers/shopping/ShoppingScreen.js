// Every shopping list, with its progress and its cost against the estimate.

import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AmountText from '../../../components/AmountText';
import IconDisc from '../../../components/IconDisc';
import ProgressRow from '../../../components/ProgressRow';
import { CATEGORY_APPEARANCE } from '../../../constants/appearance';
import { listShoppingItems } from '../../../domain/entities/shoppingList';
import { summarizeShopping } from '../../../domain/registerTotals';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useRecords } from '../../../hooks/useWorkspace';
import PendingBadge from '../../family/PendingBadge';
import EmptyListState from '../../shared/EmptyListState';
import RegisterScreen from '../RegisterScreen';
import { getBoughtProgress } from './shoppingText';
import ShoppingTotals from './ShoppingTotals';

const ShoppingListRow = memo(function ShoppingListRow({ list, category, summary }) {
  const { t } = useTranslation('shopping');
  const openRecord = useOpenRecord();
  const appearance = CATEGORY_APPEARANCE[category.appearance];
  return (
    <ProgressRow
      leading={<IconDisc {...appearance} />}
      title={list.name}
      subtitle={category.name}
      trailing={<AmountText paise={summary.actualPaise} />}
      progress={{ ...getBoughtProgress(summary, t), color: appearance.color }}
      onPress={() => openRecord(list)}
    >
      <PendingBadge recordId={list.id} />
    </ProgressRow>
  );
}, isEqual);

/** Lists keep the order in which they were made. */
export default function ShoppingScreen() {
  const { t } = useTranslation('shopping');
  const navigation = useNavigation();
  const records = useRecords();
  const activeLists = records.listActive('shopping_list');
  const lists = useMemo(() => sortBy(activeLists, 'created_at'), [activeLists]);
  const handleAdd = () => navigation.navigate('ShoppingListForm');
  return (
    <RegisterScreen
      namespace="shopping"
      hasRecords={lists.length > 0}
      onAdd={handleAdd}
      hero={<ShoppingTotals summary={summarizeShopping(records.listActive('shopping_item'))} />}
      hasSeparateCards
      items={lists}
      renderRow={(list) => (
        <ShoppingListRow
          list={list}
          category={records.getRecord('category', list.category_id)}
          summary={summarizeShopping(listShoppingItems(records, list.id))}
        />
      )}
      empty={
        <EmptyListState
          entity="shopping_list"
          textKey="shopping:empty"
          addAction={{ label: t('add'), onPress: handleAdd }}
        />
      }
    />
  );
}
