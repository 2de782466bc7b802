// Every entry behind a person's contribution, the gift cash, or the money with no payer.

import findKey from 'lodash/findKey';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import EmptyCard from '../../components/EmptyCard';
import HeadlineAmount from '../../components/HeadlineAmount';
import Hero from '../../components/layout/Hero';
import StackScreen from '../../components/layout/StackScreen';
import RecordList from '../../components/RecordList';
import { UNATTRIBUTED_IDS } from '../../domain/contributions';
import { useRecords } from '../../hooks/useWorkspace';
import UnavailableScreen from '../shared/UnavailableScreen';
import { renderEntryRow } from './entryRows';
import { useContributionEntries } from './useContributionEntries';

/** `params.id` is a person's id or one of UNATTRIBUTED_IDS. */
export default function ContributionEntriesScreen({ params }) {
  const { t } = useTranslation('people');
  const records = useRecords();
  const entries = useContributionEntries(records, params.id);
  const person = records.getRecord('person', params.id);
  const source = findKey(UNATTRIBUTED_IDS, (id) => id === params.id);
  if (!person && !source) return <UnavailableScreen reason="missingRecord" />;

  return (
    <StackScreen isGradient title={person?.name ?? t(`${source}.title`)}>
      <RecordList
        hero={
          <Hero>
            <HeadlineAmount
              label={t('entryCount', { count: entries.length })}
              paise={sumBy(entries, 'paise')}
            />
          </Hero>
        }
        header={source && <Banner message={t(`${source}.message`)} />}
        items={entries}
        getKey={({ record }) => record.id}
        renderRow={(entry) => renderEntryRow(records, entry)}
        empty={<EmptyCard message={t('noEntries')} />}
      />
    </StackScreen>
  );
}
