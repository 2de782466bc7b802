// Suggests the first entries of a new wedding.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { usePermissions } from '../../hooks/usePermissions';
import { useWorkspace } from '../../hooks/useWorkspace';

const STEPS = [
  { key: 'vendor', route: 'VendorForm', appearance: ENTITY_APPEARANCE.vendor },
  {
    key: 'cash',
    route: 'CashForm',
    params: { kind: 'withdrawal' },
    appearance: ENTITY_APPEARANCE.cash_entry,
  },
  { key: 'import', route: 'Import', appearance: { icon: 'table-arrow-left', color: 'teal' } },
];

/** Renders nothing for a Viewer, or once the wedding has a vendor or an expense. */
export default function FirstSteps() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  const hasEntries = useWorkspace(({ records }) =>
    ['vendor', 'expense'].some((entity) => records.getTable(entity).size > 0),
  );
  if (hasEntries || !canEdit) return null;

  return (
    <Section title={t('start.title')}>
      <RowCard>
        {STEPS.map(({ key, route, params, appearance }) => (
          <ListRow
            key={key}
            hasChevron
            leading={<IconDisc {...appearance} />}
            title={t(`start.${key}.title`)}
            subtitle={t(`start.${key}.subtitle`)}
            onPress={() => navigation.navigate(route, params)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
