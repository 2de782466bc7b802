// One shopping list: what is left to buy, then what has been bought.

import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import HeroTitle from '../../../components/layout/HeroTitle';
import ListSectionHeader from '../../../components/ListSectionHeader';
import { listShoppingItems } from '../../../domain/entities/shoppingList';
import { formatRupees } from '../../../domain/money';
import { summarizeShopping } from '../../../domain/registerTotals';
import { usePermissions } from '../../../hooks/usePermissions';
import { useRecords } from '../../../hooks/useWorkspace';
import RecordDetailScreen from '../../shared/RecordDetailScreen';
import ShoppingItemRow from './ShoppingItemRow';
import ShoppingTotals from './ShoppingTotals';
import { useSetBought } from './useSetBought';

function buildSections(items, t) {
  const { actualPaise, unboughtEstimatePaise } = summarizeShopping(items);
  const [boughtItems, unboughtItems] = partition(sortBy(items, 'created_at'), 'bought');
  return [
    {
      key: 'toBuy',
      items: unboughtItems,
      summary:
        unboughtEstimatePaise > 0 &&
        t('item.about', { amount: formatRupees(unboughtEstimatePaise) }),
    },
    { key: 'bought', items: boughtItems, summary: formatRupees(actualPaise) },
  ];
}

/** `record` is the list. */
export default function ShoppingListDetailScreen({ record: list }) {
  const { t } = useTranslation('shopping');
  const navigation = useNavigation();
  const records = useRecords();
  const setBought = useSetBought();
  const isEditable = usePermissions().canEdit && !list.deleted_at;
  const items = listShoppingItems(records, list.id);
  const summary = summarizeShopping(items);

  return (
    <RecordDetailScreen
      record={list}
      formRoute="ShoppingListForm"
      trashConsequence={items.length > 0 && t('list.trash', { count: items.length })}
      hero={
        <>
          <HeroTitle
            title={list.name}
            subtitle={records.getRecord('category', list.category_id).name}
          />
          <ShoppingTotals summary={summary} />
        </>
      }
      list={{
        sections: buildSections(items, t),
        renderSectionHeader: (section) => (
          <ListSectionHeader title={t(`status.${section.key}`)} summary={section.summary} />
        ),
        renderRow: (item) => (
          <ShoppingItemRow
            item={item}
            assignee={records.getRecord('person', item.assignee_id)}
            onSetBought={isEditable ? setBought : undefined}
          />
        ),
        empty: (
          <EmptyState
            icon="shopping-outline"
            title={t(isEditable ? 'list.emptyTitle' : 'noItems')}
            message={isEditable && t('list.emptyMessage')}
          />
        ),
      }}
      footer={
        <Button
          icon="plus"
          label={t('item.add')}
          onPress={() => navigation.navigate('ShoppingItemForm', { listId: list.id })}
        />
      }
    />
  );
}
