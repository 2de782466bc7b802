// A row for a record of any entity: its icon, title, subtitle and amount.

import AmountText from './AmountText';
import IconDisc from './IconDisc';
import ListRow from './ListRow';

/** Takes the props of ListRow. `amountPaise` is null for a record that has no amount. */
export default function SummaryRow({ appearance, amountPaise, isStruck, ...rowProps }) {
  return (
    <ListRow
      leading={<IconDisc {...appearance} />}
      trailing={amountPaise !== null && <AmountText paise={amountPaise} isStruck={isStruck} />}
      {...rowProps}
    />
  );
}
