// A row that is a radio button or a checkbox.

import Icon from './Icon';
import ListRow from './ListRow';

const ICONS_BY_ROLE = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'check-circle', unchecked: 'checkbox-blank-circle-outline' },
};

/** Takes the props of ListRow. The indicator comes first, or last when the row has a `leading`. */
export default function SelectableRow({ role, isChecked, ...rowProps }) {
  const indicator = (
    <Icon
      name={ICONS_BY_ROLE[role][isChecked ? 'checked' : 'unchecked']}
      size={24}
      color={isChecked ? 'primary' : 'textSecondary'}
    />
  );
  const indicatorProps = rowProps.leading ? { indicator } : { leading: indicator };
  return <ListRow role={role} aria-checked={isChecked} {...rowProps} {...indicatorProps} />;
}
