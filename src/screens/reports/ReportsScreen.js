// The list of reports.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import IconDisc from '../../components/IconDisc';
import ScrollScreen from '../../components/layout/ScrollScreen';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import { useSheets } from '../../components/sheets/SheetContext';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { useRecords } from '../../hooks/useWorkspace';
import { REPORT_KINDS } from '../../services/reports/reportCatalog';
import { listRecordOptions } from '../../utils/recordOptions';

const APPEARANCE_BY_KIND = {
  budget: { icon: 'chart-bar', color: 'indigo' },
  dues: ENTITY_APPEARANCE.due,
  cash: ENTITY_APPEARANCE.cash_entry,
  gold: ENTITY_APPEARANCE.gold_purchase,
  gifts: ENTITY_APPEARANCE.gift,
  contributions: { icon: 'account-group', color: 'blue' },
  ledger: { icon: 'book-open-variant', color: 'purple' },
};

/** Every role can open and export every report, also after the plan has lapsed. */
export default function ReportsScreen() {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { chooseOption } = useSheets();
  const records = useRecords();

  async function handleStatement() {
    const options = listRecordOptions(records, 'vendor');
    const choice = await chooseOption({ title: t('common:entities.vendor'), options });
    if (choice) navigation.navigate('VendorStatement', { id: choice.value });
  }

  return (
    <ScrollScreen title={t('title')}>
      <RowCard>
        {REPORT_KINDS.map((kind) => (
          <ListRow
            key={kind}
            leading={<IconDisc {...APPEARANCE_BY_KIND[kind]} />}
            title={t(`kinds.${kind}.title`)}
            subtitle={t(`kinds.${kind}.description`)}
            hasChevron
            onPress={() => navigation.navigate('Report', { kind })}
          />
        ))}
      </RowCard>
      <RowCard>
        <ListRow
          leading={<IconDisc {...ENTITY_APPEARANCE.vendor} />}
          title={t('statement.title')}
          subtitle={t('statement.description')}
          hasChevron
          onPress={handleStatement}
        />
      </RowCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('hint')}
      </AppText>
    </ScrollScreen>
  );
}
