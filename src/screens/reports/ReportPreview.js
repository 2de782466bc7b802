// Shows a built report on screen, above the buttons that export it.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import HeadlineAmount from '../../components/HeadlineAmount';
import HeroFigure from '../../components/HeroFigure';
import Hero from '../../components/layout/Hero';
import StackScreen from '../../components/layout/StackScreen';
import ListSectionHeader from '../../components/ListSectionHeader';
import RecordList from '../../components/RecordList';
import { SPACING } from '../../constants/theme';
import { formatCell } from '../../services/reports/cellFormats';
import ExportButtons from './ExportButtons';
import ReportRow from './ReportRow';

function buildSection(table) {
  const rows = table.totals ? table.rows.concat(table.totals) : table.rows;
  const items = rows.map((row, index) => ({ id: `${table.name}/${index}`, table, row }));
  return { key: table.name, table, items };
}

/** `formats` are those of `shareReport`; `children` go between the summary and the tables. */
export default function ReportPreview({ title, heroTitle, report, formats, children }) {
  const { t } = useTranslation('reports');
  const sections = useMemo(() => report.tables.map(buildSection), [report]);
  const [headline, ...figures] = report.summary;
  const hasRows = sections.some(({ items }) => items.length > 0);
  return (
    <StackScreen
      isGradient
      title={title}
      footer={<ExportButtons report={report} formats={formats} />}
    >
      <RecordList
        sections={sections}
        renderSectionHeader={({ table }) => (
          <ListSectionHeader title={table.title} summary={table.amountColumn.label} />
        )}
        renderRow={({ table, row }) => <ReportRow table={table} row={row} />}
        hero={
          <Hero>
            {heroTitle}
            <HeadlineAmount label={headline.label} paise={headline.value} />
            {figures.length > 0 && (
              <View style={styles.figures}>
                {figures.map((figure) => (
                  <HeroFigure
                    key={figure.key}
                    label={figure.label}
                    text={formatCell(figure, figure.value)}
                    style={styles.figure}
                  />
                ))}
              </View>
            )}
          </Hero>
        }
        header={children}
        empty={
          <EmptyState
            icon="file-chart-outline"
            title={t('noEntries')}
            message={t('noEntriesHint')}
          />
        }
        footer={
          hasRows &&
          report.note && (
            <AppText variant="caption" color="textSecondary">
              {report.note}
            </AppText>
          )
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1 },
});
