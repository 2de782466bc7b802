// The frame of every detail screen: edit and trash actions, and the notice on a trashed record.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Hero from '../../components/layout/Hero';
import ScrollScreen from '../../components/layout/ScrollScreen';
import { useShell } from '../../components/layout/ShellContext';
import StackScreen from '../../components/layout/StackScreen';
import RecordList from '../../components/RecordList';
import { usePermissions } from '../../hooks/usePermissions';
import { useTrash } from '../../hooks/useTrash';
import RecordHistory from '../activity/RecordHistory';
import AttachmentSection from '../attachments/AttachmentSection';
import TrashedBanner from './TrashedBanner';

/**
 * Takes the props of ScrollScreen, and ends with the record's attachments and history.
 *
 * @param props.formRoute The route that edits the record; omit it for a ledger entry, which has no actions.
 * @param props.trashConsequence What trashing does to totals, cash or the calendar.
 * @param props.onTrashed Runs after trashing; by default the screen closes.
 * @param props.attachmentOwner The linked record that holds this record's attachments.
 * @param props.list The props of RecordList, for a record whose body is a long list.
 */
export default function RecordDetailScreen({
  record,
  formRoute,
  trashConsequence,
  onTrashed,
  attachmentOwner = record,
  list,
  hero,
  footer,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit, canEditEntity } = usePermissions();
  const { frames } = useShell();
  const { confirmAndTrash } = useTrash();
  const isEditable = canEditEntity(record.entity) && Boolean(formRoute) && !record.deleted_at;

  async function handleTrash() {
    if (await confirmAndTrash(record, trashConsequence)) (onTrashed ?? navigation.goBack)();
  }

  const actions = [
    {
      icon: 'pencil-outline',
      label: t('actions.edit'),
      onPress: () => navigation.navigate(formRoute, { id: record.id }),
    },
    { icon: 'trash-can-outline', label: t('actions.trash'), onPress: handleTrash },
  ];
  const frameProps = {
    title: t(`entities.${record.entity}`),
    actions: isEditable ? actions : [],
    footer: canEdit && !record.deleted_at && footer,
    ...screenProps,
  };
  const details = (record.deleted_at || children) && (
    <>
      {record.deleted_at && <TrashedBanner record={record} />}
      {children}
    </>
  );
  const attachmentsAndHistory = (
    <>
      <AttachmentSection record={attachmentOwner} />
      <RecordHistory record={record} />
    </>
  );

  if (list) {
    return (
      <StackScreen isGradient {...frameProps}>
        <RecordList
          {...list}
          hero={<Hero>{hero}</Hero>}
          header={details}
          footer={attachmentsAndHistory}
        />
      </StackScreen>
    );
  }
  if (frames?.Detail) {
    return (
      <frames.Detail hero={hero} side={attachmentsAndHistory} {...frameProps}>
        {details}
      </frames.Detail>
    );
  }
  return (
    <ScrollScreen hero={hero} {...frameProps}>
      {details}
      {attachmentsAndHistory}
    </ScrollScreen>
  );
}
