// The wedding's details and the user's own name.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import { useSheets } from '../../components/sheets/SheetContext';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { formatRupees } from '../../domain/money';
import { buildUpdateChange } from '../../domain/operations';
import { useNotices } from '../../hooks/useNotices';
import { usePermissions } from '../../hooks/usePermissions';
import { useCurrentPerson, useSubmitChanges, useWorkspace } from '../../hooks/useWorkspace';
import { formatDate } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';

function NameRow({ person }) {
  const { t } = useTranslation('onboarding');
  const { askText } = useSheets();
  const { runSave } = useNotices();
  const { canEdit } = usePermissions();
  const submitChanges = useSubmitChanges();

  async function handlePress() {
    const name = await askText({
      title: t('yourName'),
      label: t('common:fields.name'),
      value: person.name,
    });
    if (name && name !== person.name)
      await runSave(() => submitChanges(buildUpdateChange(person, { name })), t('common:saved'));
  }

  return (
    <ListRow
      leading={<Avatar name={person.name} />}
      title={t('yourName')}
      subtitle={person.name}
      hasChevron={canEdit}
      onPress={canEdit ? handlePress : undefined}
    />
  );
}

/** A row opens its editor only for a role that may save it. */
export default function WeddingSettings() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { canEditWedding } = usePermissions();
  const workspace = useWorkspace(({ records }) => records.getWorkspace());
  const person = useCurrentPerson();
  const handleEdit = () => navigation.navigate('WeddingForm', { id: workspace.id });
  return (
    <RowCard>
      <ListRow
        leading={<IconDisc {...ENTITY_APPEARANCE.workspace} />}
        title={t('editTitle')}
        subtitle={workspace.name}
        hasChevron={canEditWedding}
        onPress={canEditWedding ? handleEdit : undefined}
      >
        <AppText variant="caption" color="textSecondary">
          {joinDetails(
            workspace.wedding_date && formatDate(workspace.wedding_date),
            formatRupees(workspace.budget_paise),
          )}
        </AppText>
      </ListRow>
      {person && <NameRow person={person} />}
    </RowCard>
  );
}
