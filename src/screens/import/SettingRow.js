// A choice of the import with its current value.

import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import { joinDetails } from '../../utils/text';

/** `placeholder` is shown while there is no `value`. */
export default function SettingRow({ title, subtitle, value, placeholder, ...rowProps }) {
  const valueProps = value
    ? { variant: 'captionStrong', color: 'primary' }
    : { variant: 'caption', color: 'textSecondary' };
  return (
    <ListRow
      hasChevron
      aria-label={`${title}: ${joinDetails(subtitle, value || placeholder)}`}
      title={title}
      subtitle={subtitle}
      trailing={
        <AppText align="right" {...valueProps}>
          {value || placeholder}
        </AppText>
      }
      {...rowProps}
    />
  );
}
