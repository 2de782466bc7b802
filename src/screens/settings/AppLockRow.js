// The switch of the app lock.

import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import SwitchRow from '../../components/SwitchRow';
import { useServices } from '../../contexts/AppContext';
import { useNotices } from '../../hooks/useNotices';
import { useSetting } from '../../hooks/useSettings';
import { promptForUnlock } from './useAppLock';

/** Needs the `deviceLock` service. The lock turns on only after the user has passed it once. */
export default function AppLockRow() {
  const { t } = useTranslation('settings');
  const { deviceLock } = useServices();
  const { runSave, showFailure } = useNotices();
  const [isEnabled, saveIsEnabled] = useSetting('isAppLockEnabled');

  async function enableLock() {
    if (!(await deviceLock.hasScreenLock())) return showFailure(t('lock.noScreenLock'));
    const isVerified = await promptForUnlock(deviceLock).catch(() => false);
    if (!isVerified) return showFailure(t('lock.notEnabled'));
    return runSave(() => saveIsEnabled(true), t('lock.enabled'));
  }

  const disableLock = () => runSave(() => saveIsEnabled(false), t('lock.disabled'));

  return (
    <SwitchRow
      leading={<Icon name="fingerprint" size={24} color="primary" />}
      title={t('lock.title')}
      subtitle={t(deviceLock.blocksScreenshots ? 'lock.subtitleWithScreenshots' : 'lock.subtitle')}
      isOn={isEnabled}
      onChange={(isOn) => (isOn ? enableLock() : disableLock())}
    />
  );
}
