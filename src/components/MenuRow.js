// A row that opens another screen or a choice, with its current value.

import AppText from './AppText';
import Icon from './Icon';
import ListRow from './ListRow';

/** `isDestructive` draws it in the error colour. */
export default function MenuRow({ icon, title, value, isDestructive, ...rowProps }) {
  return (
    <ListRow
      leading={<Icon name={icon} size={24} color={isDestructive ? 'error' : 'primary'} />}
      title={title}
      minTextWidth={76}
      titleColor={isDestructive ? 'error' : 'text'}
      trailing={
        Boolean(value) && (
          <AppText variant="caption" color="textSecondary" align="right">
            {value}
          </AppText>
        )
      }
      hasChevron={Boolean(rowProps.onPress) && !isDestructive}
      {...rowProps}
    />
  );
}
