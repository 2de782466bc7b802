// Tells the user what background sync did: a rollback, a lost edit, or a finished move to the cloud.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components/sheets/SheetContext';
import { useWorkspaceStore } from '../../contexts/WorkspaceContext';
import { useCloudMove } from '../../hooks/useFamilyStores';
import { useNotices } from '../../hooks/useNotices';
import { useWorkspace } from '../../hooks/useWorkspace';
import i18n from '../../i18n';
import { describeRejection } from '../../utils/errorMessages';
import { summarizeOperation } from './sync/operationSummary';

function describeNotice(records, { kind, operation, rejection, count }) {
  return i18n.t(`sync:notices.${kind}`, {
    count,
    title: summarizeOperation(records, operation).title,
    reason: rejection && describeRejection(rejection, records),
  });
}

/** Render it once, inside the open wedding's NavigationContainer. */
export default function SyncNotices() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const { askConfirmation } = useSheets();
  const { showFailure } = useNotices();
  const store = useWorkspaceStore();
  const notice = useWorkspace((state) => state.notice);
  const isMoveDone = useCloudMove((state) => state.stage === 'done');

  useEffect(() => {
    if (!notice) return;
    const { records, clearNotice } = store.getState();
    showFailure(describeNotice(records, notice));
    clearNotice();
  }, [notice, store, showFailure]);

  const offerInvitation = useEffectEvent(async () => {
    const prompt = {
      icon: 'cloud-check-outline',
      ...t('move.donePrompt', { returnObjects: true }),
    };
    if (await askConfirmation(prompt)) navigation.navigate('InviteForm');
  });

  useEffect(() => {
    if (isMoveDone) offerInvitation();
  }, [isMoveDone]);

  return null;
}
