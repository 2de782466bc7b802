// Every function in date order, with its spending against its budget.

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AmountText from '../../components/AmountText';
import BudgetRow from '../../components/BudgetRow';
import FloatingButton from '../../components/FloatingButton';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import RecordList from '../../components/RecordList';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { NONE_FILTER_VALUE } from '../../domain/spendingList';
import { listEventTotals } from '../../domain/totals';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { usePermissions } from '../../hooks/usePermissions';
import { useRecords } from '../../hooks/useWorkspace';
import { formatDayLabel } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import PendingBadge from '../family/PendingBadge';
import EmptyListState from '../shared/EmptyListState';

const EventRow = memo(function EventRow({ event, spentPaise, dateText }) {
  const { t } = useTranslation('schedule');
  const openRecord = useOpenRecord();
  return (
    <BudgetRow
      appearance={ENTITY_APPEARANCE.event}
      title={event.name}
      subtitle={event.deleted_at ? t('common:trash.inTrash') : joinDetails(dateText, event.venue)}
      spentPaise={spentPaise}
      budgetPaise={event.budget_paise}
      onPress={() => openRecord(event)}
    >
      <PendingBadge recordId={event.id} />
    </BudgetRow>
  );
});

function NoEventRow({ spentPaise }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconDisc icon="calendar-blank-outline" color="neutral" />}
      title={t('common:noEvent')}
      subtitle={t('events.noEventHint')}
      trailing={<AmountText paise={spentPaise} />}
      onPress={() => navigation.navigate('FilteredExpenses', { eventId: NONE_FILTER_VALUE })}
    />
  );
}

/** With "No event" and any trashed event that has spending, the rows add up to the total spent. */
export default function EventsPane() {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { canEditWedding } = usePermissions();
  const eventTotals = listEventTotals(useRecords());
  const hasEvents = eventTotals.some(({ event }) => event);
  const handleAdd = () => navigation.navigate('EventForm');

  function renderRow({ event, spentPaise }) {
    if (!event) return <NoEventRow spentPaise={spentPaise} />;
    const dateText = event.date ? formatDayLabel(event.date) : t('events.undated');
    return <EventRow event={event} spentPaise={spentPaise} dateText={dateText} />;
  }

  return (
    <>
      <RecordList
        hasSeparateCards
        items={hasEvents ? eventTotals : []}
        getKey={({ event }) => event?.id ?? NONE_FILTER_VALUE}
        renderRow={renderRow}
        empty={
          <EmptyListState
            entity="event"
            textKey="schedule:events.empty"
            addAction={{ label: t('events.add'), onPress: handleAdd }}
          />
        }
      />
      {canEditWedding && hasEvents && (
        <FloatingButton
          label={t('common:entities.event')}
          description={t('events.add')}
          onPress={handleAdd}
        />
      )}
    </>
  );
}
