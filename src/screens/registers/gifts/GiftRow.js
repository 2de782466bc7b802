// A gift in a list: who gave it, and what.

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AmountText from '../../../components/AmountText';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { joinDetails } from '../../../utils/text';
import PendingBadge from '../../family/PendingBadge';
import { GIFT_TYPE_APPEARANCE } from './giftTypes';

function GiftRow({ gift, detail }) {
  const openRecord = useOpenRecord();
  const isCash = gift.type === 'cash';
  return (
    <ListRow
      leading={
        isCash ? <Avatar name={gift.guest} /> : <IconDisc {...GIFT_TYPE_APPEARANCE[gift.type]} />
      }
      title={gift.guest}
      subtitle={joinDetails(gift.relation, detail)}
      trailing={
        isCash ? (
          <AmountText paise={gift.amount_paise} />
        ) : (
          <AppText
            variant="captionStrong"
            align="right"
            numberOfLines={2}
            style={styles.description}
          >
            {gift.description}
          </AppText>
        )
      }
      onPress={() => openRecord(gift)}
    >
      <PendingBadge recordId={gift.id} />
    </ListRow>
  );
}

/** `detail` follows the relation in the subtitle. */
export default memo(GiftRow);

const styles = StyleSheet.create({
  description: { maxWidth: 140 },
});
