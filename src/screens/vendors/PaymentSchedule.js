// A vendor's dues, and what was paid outside them.

import { useTranslation } from 'react-i18next';
import AmountText from '../../components/AmountText';
import EmptyCard from '../../components/EmptyCard';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { useToday } from '../../hooks/useClock';
import DueRow from './DueRow';

/** `account` comes from `getVendorAccount`. */
export default function PaymentSchedule({ account }) {
  const { t } = useTranslation('vendors');
  const today = useToday();
  const { dueBalances, unscheduledPaise } = account;
  return (
    <Section title={t('schedule')}>
      {dueBalances.length === 0 && <EmptyCard message={t('noDues')} />}
      <RowCard>
        {dueBalances.map((dueBalance) => (
          <DueRow key={dueBalance.due.id} dueBalance={dueBalance} today={today} />
        ))}
        {unscheduledPaise > 0 && (
          <ListRow
            leading={<IconDisc icon="calendar-remove" color="neutral" size={34} />}
            title={t('paidOutsideSchedule')}
            trailing={<AmountText paise={unscheduledPaise} />}
          />
        )}
      </RowCard>
    </Section>
  );
}
