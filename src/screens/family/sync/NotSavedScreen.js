// The entries that the server refused, kept until they are sent again or dismissed.

import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FieldMessage from '../../../components/forms/FieldMessage';
import StackScreen from '../../../components/layout/StackScreen';
import RecordList from '../../../components/RecordList';
import { useSheets } from '../../../components/sheets/SheetContext';
import { useNotices } from '../../../hooks/useNotices';
import { usePermissions } from '../../../hooks/usePermissions';
import { useWorkspace } from '../../../hooks/useWorkspace';
import RejectedOperationCard from './RejectedOperationCard';

const NO_OPERATIONS = [];

/** An entry that is refused again stays in the list. */
export default function NotSavedScreen() {
  const { t } = useTranslation('sync');
  const { askConfirmation } = useSheets();
  const { runSave } = useNotices();
  const { canEdit } = usePermissions();
  const {
    records,
    access,
    rejectedOperations = NO_OPERATIONS,
    resendOperation,
    dismissOperation,
  } = useWorkspace();

  // In queue order, because an entry can refer to an earlier one. A refusal does not stop the rest.
  async function resendOperations(syncOps) {
    const errors = [];
    for (const { id } of syncOps) await resendOperation(id).catch((error) => errors.push(error));
    if (errors.length > 0) throw errors[0];
  }

  function handleResend(syncOps) {
    return runSave(() => resendOperations(syncOps), t('common:saved'));
  }

  async function handleDismiss({ id }) {
    const prompt = { tone: 'warning', ...t('notSaved.dismissPrompt', { returnObjects: true }) };
    if (await askConfirmation(prompt)) await runSave(() => dismissOperation(id));
  }

  const footer = canEdit && rejectedOperations.length > 1 && (
    <Button label={t('notSaved.resendAll')} onPress={() => handleResend(rejectedOperations)} />
  );
  return (
    <StackScreen title={t('notSaved.title')} footer={footer}>
      <RecordList
        items={rejectedOperations}
        hasSeparateCards
        header={rejectedOperations.length > 0 && <FieldMessage hint={t('notSaved.hint')} />}
        renderRow={(syncOp) => (
          <RejectedOperationCard
            records={records}
            access={access}
            syncOp={syncOp}
            onResend={canEdit && (() => handleResend([syncOp]))}
            onDismiss={() => handleDismiss(syncOp)}
          />
        )}
        empty={
          <EmptyState
            icon="cloud-check-outline"
            title={t('notSaved.emptyTitle')}
            message={t('notSaved.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
