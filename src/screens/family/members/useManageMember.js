// Changes a member's role, removes them, or cancels or shares their invitation.

import { useTranslation } from 'react-i18next';
import { useSheets } from '../../../components/sheets/SheetContext';
import { useCloudAction } from '../../../hooks/useCloudAction';
import { useSession } from '../../../hooks/useFamilyStores';
import { useNotices } from '../../../hooks/useNotices';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useShareText } from '../useShareText';
import MemberSheet from './MemberSheet';

/** Returns `manageMember(member, name)`, which opens the sheet, and the id of the member being changed. */
export function useManageMember() {
  const { t } = useTranslation('family');
  const { openSheet, askConfirmation } = useSheets();
  const shareText = useShareText();
  const { showSuccess } = useNotices();
  const { runAction, runningAction } = useCloudAction();
  const session = useSession();
  const { userId, workspaceId } = useWorkspace((state) => state.wedding);
  const weddingName = useWorkspace(({ records }) => records.getWorkspace().name);

  async function changeRole({ member, name, role }) {
    const prompt = { tone: 'warning', ...t('members.demotePrompt', { returnObjects: true }) };
    if (member.id === userId && !(await askConfirmation(prompt))) return;
    await session.changeRole(workspaceId, member.id, role);
    showSuccess(t(`roles.${role}.assigned`, { name }));
  }

  async function removeMember({ member, name }) {
    const isConfirmed = await askConfirmation({
      tone: 'error',
      icon: 'account-remove-outline',
      ...t('members.removePrompt', { returnObjects: true, name }),
    });
    if (!isConfirmed) return;
    await session.removeMember(workspaceId, member.id);
    showSuccess(t('members.removed', { name }));
  }

  async function cancelInvitation({ member }) {
    await session.cancelInvitation(workspaceId, member.id);
    showSuccess(t('members.invitationCancelled'));
  }

  function shareInvitation({ member }) {
    return shareText(t('members.shareText', { name: weddingName, email: member.email }));
  }

  const handlersByAction = {
    changeRole,
    remove: removeMember,
    cancel: cancelInvitation,
    share: shareInvitation,
  };

  async function manageMember(member, name) {
    const isSelf = member.id === userId;
    const choice = await openSheet(MemberSheet, { title: name, member, isSelf });
    if (choice)
      await runAction(member.id, () =>
        handlersByAction[choice.action]({ ...choice, member, name }),
      );
  }

  return { manageMember, busyMemberId: runningAction };
}
