// The last gifts entered on any phone, under the gift form.

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import RowCard from '../../../components/RowCard';
import Section from '../../../components/Section';
import { useRecords } from '../../../hooks/useWorkspace';
import { getActorName } from '../../../utils/errorMessages';
import { listLatestGifts } from '../../../utils/giftSearch';
import GiftRow from './GiftRow';

const ROW_COUNT = 3;

/** Renders nothing before the first gift. */
export default function RecentGifts() {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const records = useRecords();
  const gifts = records.listActive('gift');
  const latestGifts = useMemo(() => listLatestGifts(gifts, ROW_COUNT), [gifts]);

  function handleOpenGiftBook() {
    if (navigation.getState().routes.at(-2)?.name === 'Gifts') navigation.goBack();
    else navigation.replace('Gifts');
  }

  if (gifts.length === 0) return null;
  return (
    <Section
      title={t('justAdded')}
      action={{
        label: t('common:allCount', { count: gifts.length }),
        onPress: handleOpenGiftBook,
      }}
    >
      <RowCard>
        {latestGifts.map((gift) => (
          <GiftRow
            key={gift.id}
            gift={gift}
            detail={t('enteredBy', { name: getActorName(records, gift.created_by) })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
