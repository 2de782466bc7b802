// The People section of the Money tab: who put in what, settling up, and past reimbursements.

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyCard from '../../components/EmptyCard';
import RecordList from '../../components/RecordList';
import Section from '../../components/Section';
import { calculateContributions, sortEntries } from '../../domain/contributions';
import { usePermissions } from '../../hooks/usePermissions';
import { useRecords } from '../../hooks/useWorkspace';
import ContributionSummary from './ContributionSummary';
import ContributorRows from './ContributorRows';
import { renderEntryRow } from './entryRows';
import SettlementSection from './SettlementSection';

function ReimbursementSection({ children }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  const action = {
    label: t('repayment.add'),
    onPress: () => navigation.navigate('ReimbursementForm'),
  };
  return (
    <Section title={t('repayment.list')} action={canEdit && action}>
      {children}
    </Section>
  );
}

/** Settling up appears once there is a second person. */
export default function PeoplePane() {
  const { t } = useTranslation('people');
  const records = useRecords();
  const { canEdit } = usePermissions();
  const hasSeveralPeople = calculateContributions(records).people.length > 1;
  const reimbursements = records.listAll('reimbursement');
  const sections = useMemo(() => {
    const entries = reimbursements.map((record) => ({ record, paise: record.amount_paise }));
    return [{ key: 'reimbursements', items: sortEntries(entries) }];
  }, [reimbursements]);

  return (
    <RecordList
      header={
        <>
          <ContributionSummary records={records} />
          <ContributorRows records={records} />
          {hasSeveralPeople && <SettlementSection records={records} />}
          {!hasSeveralPeople && canEdit && <EmptyCard message={t('person.addOthers')} />}
        </>
      }
      sections={sections}
      getKey={({ record }) => record.id}
      renderSectionHeader={() => <ReimbursementSection />}
      renderRow={(entry) => renderEntryRow(records, entry)}
      empty={
        hasSeveralPeople && (
          <ReimbursementSection>
            <EmptyCard message={t('repayment.none')} />
          </ReimbursementSection>
        )
      }
    />
  );
}
