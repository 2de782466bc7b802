// One due, event or task of the calendar, in the colour of its kind.

import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { calculatePayableAmount } from '../../domain/vendorAccounts';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { formatDayLabel } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import PendingBadge from '../family/PendingBadge';
import CalendarDueRow from './CalendarDueRow';
import TaskRow from './TaskRow';

function CalendarEventRow({ event, hasDate }) {
  const openRecord = useOpenRecord();
  return (
    <ListRow
      leading={<IconDisc {...ENTITY_APPEARANCE.event} />}
      title={event.name}
      subtitle={joinDetails(event.venue, hasDate && formatDayLabel(event.date))}
      onPress={() => openRecord(event)}
    >
      <PendingBadge recordId={event.id} />
    </ListRow>
  );
}

/** `schedule` comes from `useSchedule`. `hasDate` is for a list that has no day headers. */
export default function CalendarRow({ record, schedule, hasDate }) {
  const { records, today, canEdit } = schedule;
  if (record.entity === 'event') return <CalendarEventRow event={record} hasDate={hasDate} />;
  if (record.entity === 'task')
    return <TaskRow task={record} schedule={schedule} hasDate={hasDate} />;
  return (
    <CalendarDueRow
      due={record}
      vendorName={records.getRecord('vendor', record.vendor_id)?.name}
      payablePaise={calculatePayableAmount(records, [record])}
      today={today}
      hasDate={hasDate}
      canEdit={canEdit}
    />
  );
}
