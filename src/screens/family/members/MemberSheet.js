// An Admin's choices for one member or invitation.

import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import SheetContent from '../../../components/sheets/SheetContent';
import RoleOptions from './RoleOptions';

/** Closes with `{ action }`, which is `remove`, `cancel`, `share`, or `changeRole` with a `role`. */
export default function MemberSheet({ title, member, isSelf, onClose }) {
  const { t } = useTranslation('family');
  const isInvited = member.status === 'invited';
  return (
    <SheetContent title={title} onClose={onClose}>
      <AppText color="textSecondary">
        {isInvited ? t('members.notJoined', { email: member.email }) : member.email}
      </AppText>
      <RoleOptions
        value={member.role}
        onChange={(role) => onClose(role === member.role ? null : { action: 'changeRole', role })}
      />
      {isInvited && (
        <Button
          variant="tonal"
          icon="share-variant-outline"
          label={t('members.share')}
          onPress={() => onClose({ action: 'share' })}
        />
      )}
      {!isSelf && (
        <Button
          variant="dangerTonal"
          label={t(isInvited ? 'members.cancelInvitation' : 'members.remove')}
          onPress={() => onClose({ action: isInvited ? 'cancel' : 'remove' })}
        />
      )}
    </SheetContent>
  );
}
