// The ways off the recovery screen that leave the unreadable wedding as it is.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import MenuRow from '../../components/MenuRow';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { useApp } from '../../hooks/useApp';
import { useNotices } from '../../hooks/useNotices';
import { useStoredWeddings } from '../../hooks/useStoredWeddings';

/** Lists the readable weddings on this device, and offers a new one. */
export default function OtherWeddings() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const { showFailure } = useNotices();
  const openWedding = useApp((state) => state.openWedding);
  const weddings = useStoredWeddings() ?? [];

  return (
    <Section title={t('recovery.meanwhile')}>
      <RowCard>
        {weddings
          .filter(({ name }) => name !== null)
          .map(({ wedding, name }) => (
            <MenuRow
              key={`${wedding.userId}/${wedding.workspaceId}`}
              icon="ring"
              title={t('recovery.open', { name })}
              onPress={() => openWedding(wedding).catch(() => showFailure(t('recovery.failed')))}
            />
          ))}
        <MenuRow
          icon="plus-circle-outline"
          title={t('recovery.startNew')}
          onPress={() => navigation.navigate('WeddingSetup')}
        />
      </RowCard>
    </Section>
  );
}
