// One attachment, saved or not, with its thumbnail, name and size.

import ListRow from '../../components/ListRow';
import { toCalendarDate } from '../../domain/dates';
import { formatShortDate } from '../../utils/dateFormats';
import { formatFileSize } from '../../utils/fileSize';
import { joinDetails } from '../../utils/text';
import Thumbnail from './Thumbnail';

/** Other props are those of ListRow. */
export default function AttachmentRow({ file, ...rowProps }) {
  return (
    <ListRow
      leading={<Thumbnail file={file} />}
      title={file.name}
      subtitle={joinDetails(
        formatFileSize(file.size_bytes),
        file.created_at && formatShortDate(toCalendarDate(file.created_at)),
      )}
      {...rowProps}
    />
  );
}
