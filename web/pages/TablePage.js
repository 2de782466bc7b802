// The frame of a page whose content is a summary, filters and a table.

import ScrollContent from '../../src/components/layout/ScrollContent';
import { usePermissions } from '../../src/hooks/usePermissions';
import MainAction from '../layout/MainAction';
import Page from '../layout/Page';

/** `addAction` holds the props of MainAction, which a Viewer does not get. Takes the props of Page. */
export default function TablePage({ addAction, children, ...pageProps }) {
  const { canEdit } = usePermissions();
  return (
    <Page isWide {...pageProps}>
      {canEdit && addAction && <MainAction {...addAction} />}
      <ScrollContent>{children}</ScrollContent>
    </Page>
  );
}
