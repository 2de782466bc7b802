// Turns reminders on or off, and sets how many days ahead they come.

import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import RemindersRefusedBanner from '../schedule/RemindersRefusedBanner';
import { useReminders } from '../schedule/useReminders';
import SettingChoiceRow from './SettingChoiceRow';

const LEAD_DAY_COUNTS = [0, 1, 2, 3, 5, 7, 14];

/** Needs the `reminders` service. */
export default function ReminderSettings() {
  const { t } = useTranslation('settings');
  const { status, enableReminders, disableReminders } = useReminders();
  const leadOptions = LEAD_DAY_COUNTS.map((count) => ({
    value: count,
    label: t('reminders.leadDays', { count }),
  }));
  return (
    <Section title={t('reminders.section')}>
      {status === 'refused' && <RemindersRefusedBanner />}
      <RowCard>
        <SwitchRow
          leading={<Icon name="bell-outline" size={24} color="primary" />}
          title={t('reminders.title')}
          subtitle={t('reminders.subtitle')}
          isOn={status === 'on'}
          onChange={(isOn) => (isOn ? enableReminders() : disableReminders())}
        />
        <SettingChoiceRow
          name="reminderLeadDays"
          icon="calendar-clock-outline"
          title={t('reminders.lead')}
          options={leadOptions}
        />
      </RowCard>
    </Section>
  );
}
