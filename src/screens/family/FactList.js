// A card of short statements, each with an icon.

import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';

/** `facts` are `{ key, icon, color }`; their `title` and `text` are under `keyPrefix` in the family strings. */
export default function FactList({ keyPrefix, facts }) {
  const { t } = useTranslation('family');
  return (
    <RowCard>
      {facts.map(({ key, ...appearance }) => (
        <ListRow
          key={key}
          leading={<IconDisc {...appearance} />}
          title={t(`${keyPrefix}.${key}.title`)}
        >
          <AppText variant="caption" color="textSecondary">
            {t(`${keyPrefix}.${key}.text`)}
          </AppText>
        </ListRow>
      ))}
    </RowCard>
  );
}
