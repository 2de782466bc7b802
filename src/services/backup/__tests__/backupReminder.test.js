import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { isBackupReminderDue } from '../backupReminder';

const getTimestamp = (day) => day && `2026-03-${day}T06:00:00.000Z`;

// The wedding is created on 1 March; each value is a day of that month.
test.each([
  [{ entry: '02', today: '14' }, false],
  [{ entry: '02', today: '15' }, true],
  [{ today: '30' }, false],
  [{ backup: '05', entry: '06', today: '18' }, false],
  [{ backup: '05', entry: '06', today: '19' }, true],
  [{ entry: '02', backup: '05', today: '30' }, false],
  [{ entry: '02', dismissal: '15', today: '28' }, false],
  [{ entry: '02', dismissal: '15', today: '29' }, true],
])('with %j the reminder being due is %s', ({ entry, backup, dismissal, today }, expected) => {
  const builder = createWeddingBuilder({ time: getTimestamp('01') });
  if (entry) {
    builder.setTime(getTimestamp(entry));
    builder.createRecord('expense');
  }

  const isDue = isBackupReminderDue(builder.records, {
    lastBackupAt: getTimestamp(backup),
    dismissedAt: getTimestamp(dismissal),
    today: `2026-03-${today}`,
  });

  expect(isDue).toBe(expected);
});
