// Invites a relative by e-mail, optionally as a person whom the wedding already has.

import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../../components/ChoiceChips';
import FieldGroup from '../../../components/forms/FieldGroup';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import { useField } from '../../../components/forms/useField';
import { invitationSchema } from '../../../domain/familySchemas';
import { listCurrentMembers } from '../../../domain/members';
import { useSession } from '../../../hooks/useFamilyStores';
import { useNotices } from '../../../hooks/useNotices';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { describeCloudError } from '../../../utils/cloudErrorMessages';
import { listSortedRecords } from '../../../utils/recordOptions';
import WorkspaceScreen from '../workspace/WorkspaceScreen';
import RoleOptions from './RoleOptions';

const DEFAULT_VALUES = { email: '', display_name: '', role: 'editor', person_id: null };

function InviteeFields() {
  const { t } = useTranslation('family');
  const state = useWorkspace();
  const personField = useField('person_id');
  const { setValue, formState } = useFormContext();
  const linkedIds = listCurrentMembers(state).map((member) => member.person_id);
  const people = listSortedRecords(state.records, 'person').filter(
    ({ id }) => !linkedIds.includes(id),
  );
  const isNewPerson = personField.value === null;

  function handlePersonChange(personId) {
    if (personId === personField.value) return;
    personField.setValue(personId);
    const name = people.find(({ id }) => id === personId)?.name ?? '';
    setValue('display_name', name, { shouldValidate: formState.isSubmitted });
  }

  return (
    <>
      <TextField
        name="email"
        label={t('signIn:email.label')}
        hint={t('invite.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        nextField={isNewPerson && 'display_name'}
      />
      {(people.length > 0 || !isNewPerson) && (
        <FieldGroup label={t('invite.person')} hint={t('invite.personHint')}>
          <ChoiceChips
            label={t('invite.person')}
            options={[
              { value: null, label: t('invite.newPerson') },
              ...people.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={personField.value}
            onChange={handlePersonChange}
          />
        </FieldGroup>
      )}
      {isNewPerson && (
        <TextField name="display_name" label={t('common:fields.name')} autoCapitalize="words" />
      )}
    </>
  );
}

function RoleField() {
  const { t } = useTranslation('family');
  const { value, setValue } = useField('role');
  return (
    <FieldGroup label={t('members.role')}>
      <RoleOptions value={value} onChange={setValue} />
    </FieldGroup>
  );
}

function InviteForm() {
  const { t, i18n } = useTranslation('family');
  const inviteMember = useSession((state) => state.inviteMember);
  const workspaceId = useWorkspace((state) => state.wedding.workspaceId);
  const { showSuccess, showFailure } = useNotices();

  async function sendInvitation(values) {
    const result = await inviteMember(workspaceId, { ...values, language: i18n.language });
    if (result.is_email_sent) showSuccess(t('invite.sent', { email: values.email }));
    else showFailure(t('invite.notEmailed', { name: values.display_name }));
  }

  const form = useSaveForm({
    schema: invitationSchema,
    defaultValues: DEFAULT_VALUES,
    onSave: sendInvitation,
    describeError: describeCloudError,
  });
  return (
    <FormScreen form={form} title={t('invite.title')} saveLabel={t('invite.send')}>
      <InviteeFields />
      <RoleField />
    </FormScreen>
  );
}

/** Anyone but an Admin gets the member list instead. */
export default function InviteFormScreen() {
  const { isAdmin, isFamilyPlan } = usePermissions();
  return isAdmin && isFamilyPlan ? <InviteForm /> : <WorkspaceScreen />;
}
