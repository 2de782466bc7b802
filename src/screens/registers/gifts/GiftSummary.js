// The gift book's cash total, with the number of gold gifts and items.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { joinDetails } from '../../../utils/text';
import CashGiftTotal from './CashGiftTotal';

/** `summary` comes from `summarizeGifts`. Place it on a gradient. */
export default function GiftSummary({ summary }) {
  const { t } = useTranslation('gifts');
  return (
    <View>
      <CashGiftTotal summary={summary} />
      <AppText variant="caption" color="onGradient">
        {joinDetails(
          t('goldCount', { count: summary.countByType.gold }),
          t('itemCount', { count: summary.countByType.item }),
        )}
      </AppText>
    </View>
  );
}
