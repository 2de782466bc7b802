// The members and invitations of the open family wedding.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import FieldMessage from '../../../components/forms/FieldMessage';
import ListRow from '../../../components/ListRow';
import RowCard from '../../../components/RowCard';
import Section from '../../../components/Section';
import { MAX_MEMBER_COUNT } from '../../../domain/limits';
import { listCurrentMembers } from '../../../domain/members';
import { useOnlineGuard } from '../../../hooks/useCloudAction';
import { useNotices } from '../../../hooks/useNotices';
import { usePermissions } from '../../../hooks/usePermissions';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { describeCloudCode } from '../../../utils/cloudErrorMessages';
import { getRecordName } from '../../../utils/recordSummary';
import { useManageMember } from './useManageMember';

const ROLE_APPEARANCE = {
  admin: { icon: 'shield-account', tone: 'primary' },
  editor: { icon: 'pencil', tone: 'success' },
  viewer: { icon: 'eye', tone: 'neutral' },
};

function MemberRow({ member, busyMemberId, onPress }) {
  const { t } = useTranslation('family');
  const isSelf = useWorkspace(({ access }) => access.userId === member.id);
  const name = useWorkspace(
    ({ records }) => getRecordName(records, 'person', member.person_id) ?? member.display_name,
  );
  const badge =
    member.status === 'invited'
      ? { icon: 'email-outline', tone: 'warning', label: t('members.invited') }
      : { ...ROLE_APPEARANCE[member.role], label: t(`roles.${member.role}.label`) };
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isSelf ? t('members.self', { name }) : name}
      subtitle={member.email}
      minTextWidth={140}
      trailing={
        busyMemberId === member.id ? (
          <ActivityIndicator size={20} aria-label={t('common:loading')} />
        ) : (
          <Badge {...badge} />
        )
      }
      {...(onPress && { disabled: busyMemberId !== null, onPress: () => onPress(member, name) })}
    />
  );
}

/** Only an Admin gets the controls. */
export default function MemberSection() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const { isAdmin, isLapsed } = usePermissions();
  const { showFailure } = useNotices();
  const requireOnline = useOnlineGuard();
  const { manageMember, busyMemberId } = useManageMember();
  const members = useWorkspace(useShallow(listCurrentMembers));
  const isFull = members.length >= MAX_MEMBER_COUNT;

  function handleInvite() {
    if (isLapsed) showFailure(describeCloudCode('plan_lapsed'));
    else if (isFull) showFailure(describeCloudCode('workspace_full', { limit: MAX_MEMBER_COUNT }));
    else navigation.navigate('InviteForm');
  }

  return (
    <Section
      title={t('members.title', { memberCount: members.length, limit: MAX_MEMBER_COUNT })}
      action={
        isAdmin && {
          icon: 'account-plus-outline',
          label: t('members.invite'),
          onPress: requireOnline(handleInvite),
        }
      }
    >
      <RowCard>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            busyMemberId={busyMemberId}
            onPress={isAdmin && requireOnline(manageMember)}
          />
        ))}
      </RowCard>
      {isAdmin && <FieldMessage hint={t(isFull ? 'members.fullHint' : 'members.hint')} />}
    </Section>
  );
}
