// Says why an attachment cannot be shown, and what to do next.

import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import CenteredContent from '../../components/layout/CenteredContent';

const ICONS = {
  missing: 'file-question-outline',
  not_uploaded: 'cloud-upload-outline',
  offline: 'cloud-off-outline',
  failed: 'alert-circle-outline',
  corrupt: 'file-alert-outline',
  password: 'file-lock-outline',
  wrong_password: 'file-lock-outline',
};

/** `problem` is a key of ICONS; `action` holds the props of a Button. */
export default function FileProblem({ problem, authorName, action }) {
  const { t } = useTranslation('attachments');
  return (
    <CenteredContent>
      <EmptyState
        icon={ICONS[problem]}
        title={t(`problems.${problem}.title`)}
        message={t(`problems.${problem}.message`, { name: authorName })}
        action={action}
      />
    </CenteredContent>
  );
}
