// The cash in hand, which opens the cash ledger.

import maxBy from 'lodash/maxBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AmountText from '../../components/AmountText';
import Badge from '../../components/Badge';
import IconDisc from '../../components/IconDisc';
import { useShell } from '../../components/layout/ShellContext';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { formatRupees } from '../../domain/money';
import { calculateTotals } from '../../domain/totals';
import { useRecords } from '../../hooks/useWorkspace';
import { formatDayLabel } from '../../utils/dateFormats';

/** Marks a balance below zero. */
export default function CashCard() {
  const { t } = useTranslation('dashboard');
  const { openSection } = useShell();
  const records = useRecords();
  const { cashBalancePaise } = calculateTotals(records);
  const cashEntries = records.listAll('cash_entry');
  const lastEntry = useMemo(() => maxBy(cashEntries, 'seq'), [cashEntries]);
  const title = t('common:totals.cashInHand');
  const isBelowZero = cashBalancePaise < 0;

  return (
    <RowCard>
      <View role="group" aria-label={`${title}: ${formatRupees(cashBalancePaise)}`}>
        <ListRow
          leading={<IconDisc {...ENTITY_APPEARANCE.cash_entry} icon="wallet" />}
          title={title}
          subtitle={
            lastEntry
              ? t('lastCashEntry', { day: formatDayLabel(lastEntry.date) })
              : t('cash:empty.viewerTitle')
          }
          trailing={
            <>
              <AmountText
                paise={cashBalancePaise}
                variant="subheading"
                color={isBelowZero ? 'error' : 'text'}
              />
              {isBelowZero && <Badge tone="error" icon="alert-circle" label={t('cashBelowZero')} />}
            </>
          }
          onPress={() => openSection('cash')}
        />
      </View>
    </RowCard>
  );
}
