// A choice of the import with its current value.

import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';

/** `placeholder` is shown while there is no `value`. */
export default function SettingRow({ title, value, placeholder, ...rowProps }) {
  const valueProps = value
    ? { variant: 'captionStrong', color: 'primary' }
    : { variant: 'caption', color: 'textSecondary' };
  return (
    <ListRow
      hasChevron
      aria-label={`${title}: ${value || placeholder}`}
      title={title}
      trailing={
        <AppText align="right" {...valueProps}>
          {value || placeholder}
        </AppText>
      }
      {...rowProps}
    />
  );
}
