// One person: their contribution, how it adds up, their share and their latest entries.

import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import DetailCard from '../../components/DetailCard';
import EmptyCard from '../../components/EmptyCard';
import HeadlineAmount from '../../components/HeadlineAmount';
import LabeledProgress from '../../components/LabeledProgress';
import HeroTitle from '../../components/layout/HeroTitle';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { sumEntriesByKind } from '../../domain/contributions';
import { formatRupees } from '../../domain/money';
import { calculateSettlement } from '../../domain/settlement';
import { useRecords } from '../../hooks/useWorkspace';
import { joinSentences } from '../../utils/text';
import RecordDetailScreen from '../shared/RecordDetailScreen';
import { renderEntryRow } from './entryRows';
import TransferRows from './TransferRows';
import { useContributionEntries } from './useContributionEntries';

const LATEST_ENTRY_COUNT = 5;
const BALANCE_KEYS = { '-1': 'balance.owes', 0: 'balance.settled', 1: 'balance.isOwed' };

function ShareProgress({ contributionPaise, sharePaise, balancePaise }) {
  const { t } = useTranslation('people');
  return (
    <LabeledProgress
      value={contributionPaise}
      total={sharePaise}
      valueLabel={t(BALANCE_KEYS[Math.sign(balancePaise)], {
        amount: formatRupees(Math.abs(balancePaise)),
      })}
      totalLabel={t('balance.share', { amount: formatRupees(sharePaise) })}
    />
  );
}

function LatestEntries({ records, person, entries }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const action = {
    label: t('common:allCount', { count: entries.length }),
    onPress: () => navigation.navigate('ContributionEntries', { id: person.id }),
  };
  return (
    <Section title={t('entries')} action={entries.length > LATEST_ENTRY_COUNT && action}>
      {entries.length === 0 && <EmptyCard message={t('person.noEntries', { name: person.name })} />}
      <RowCard>
        {entries.slice(0, LATEST_ENTRY_COUNT).map((entry) => (
          <Fragment key={entry.record.id}>{renderEntryRow(records, entry)}</Fragment>
        ))}
      </RowCard>
    </Section>
  );
}

/** `record` is the person. */
export default function PersonDetailScreen({ record: person }) {
  const { t } = useTranslation('people');
  const records = useRecords();
  const entries = useContributionEntries(records, person.id);
  const { balances, transfers } = calculateSettlement(records);
  const balance = balances.find((row) => row.person.id === person.id);
  const termRows = Object.entries(sumEntriesByKind(entries)).map(([kind, paise]) => ({
    label: t(`terms.${kind}`),
    value: paise !== 0 && formatRupees(paise),
  }));
  const trashConsequence = joinSentences(
    entries.length > 0 && t('trash.entries'),
    person.share_weight > 0 && t('trash.share'),
  );

  return (
    <RecordDetailScreen
      record={person}
      formRoute="PersonForm"
      trashConsequence={trashConsequence}
      hero={
        <>
          <HeroTitle title={person.name} />
          <HeadlineAmount label={t('putIn')} paise={sumBy(entries, 'paise')} />
          {balance && <ShareProgress {...balance} />}
        </>
      }
    >
      <DetailCard rows={termRows} />
      <TransferRows
        transfers={transfers.filter(({ payer, recipient }) =>
          [payer.id, recipient.id].includes(person.id),
        )}
      />
      <LatestEntries records={records} person={person} entries={entries} />
    </RecordDetailScreen>
  );
}
