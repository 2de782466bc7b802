// Finds the file of an attachment on this device, downloading it first in family mode.

import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../contexts/AppContext';
import { useIsOffline, useWorkspace } from '../../hooks/useWorkspace';
import { locateAttachmentFile } from '../../services/attachments/fileLocation';

/**
 * Returns `{ status, uri, retryLoad }`; `status` is `loading` or one of `locateAttachmentFile`.
 * It loads again by itself when the device reconnects or the upload finishes.
 */
export function useAttachmentFile(attachment) {
  const { fileStore } = useServices();
  const downloadAttachment = useWorkspace((state) => state.downloadAttachment);
  const isOffline = useIsOffline();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState(null);
  const request = useMemo(
    () => ({ attachment, isOffline, retryCount }),
    [attachment, isOffline, retryCount],
  );
  const isReady = result?.status === 'ready' && result.request.attachment.id === attachment.id;

  useEffect(() => {
    if (isReady) return undefined;
    let isCurrent = true;
    locateAttachmentFile({ fileStore, downloadAttachment }, request).then((location) => {
      if (isCurrent) setResult({ ...location, request });
    });
    return () => {
      isCurrent = false;
    };
  }, [fileStore, downloadAttachment, request, isReady]);

  return {
    status: isReady || result?.request === request ? result.status : 'loading',
    uri: result?.uri,
    retryLoad: () => setRetryCount(retryCount + 1),
  };
}
