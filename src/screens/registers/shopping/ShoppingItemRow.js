// An item of a shopping list, with its checkbox.

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AmountText from '../../../components/AmountText';
import AppText from '../../../components/AppText';
import Checkbox from '../../../components/Checkbox';
import ListRow from '../../../components/ListRow';
import { formatRupees } from '../../../domain/money';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { joinDetails } from '../../../utils/text';
import PendingBadge from '../../family/PendingBadge';
import { describeVariance } from './shoppingText';

function ItemCost({ item: { bought, actual_paise, est_paise } }) {
  const { t } = useTranslation('shopping');
  if (bought && actual_paise !== null) return <AmountText paise={actual_paise} />;
  if (!bought && est_paise === 0) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {bought ? t('item.noCost') : t('item.about', { amount: formatRupees(est_paise) })}
    </AppText>
  );
}

function ShoppingItemRow({ item, assignee, onSetBought }) {
  const { t } = useTranslation('shopping');
  const openRecord = useOpenRecord();
  return (
    <ListRow
      control={
        onSetBought && (
          <Checkbox
            label={item.name}
            isChecked={item.bought}
            onChange={(isBought) => onSetBought(item, isBought)}
          />
        )
      }
      title={item.name}
      subtitle={joinDetails(
        item.qty > 1 && t('item.quantityOf', { qty: item.qty }),
        assignee?.name,
        describeVariance(item, t),
      )}
      trailing={<ItemCost item={item} />}
      onPress={() => openRecord(item)}
    >
      <PendingBadge recordId={item.id} />
    </ListRow>
  );
}

/** Without `onSetBought(item, isBought)`, as for a Viewer, there is no checkbox. */
export default memo(ShoppingItemRow);
