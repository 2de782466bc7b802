// The calendar: the month beside the agenda.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ShellContext, useShell } from '../../src/components/layout/ShellContext';
import { SPACING } from '../../src/constants/theme';
import AgendaPane from '../../src/screens/schedule/AgendaPane';
import CalendarScreen from '../../src/screens/schedule/CalendarScreen';
import MonthPane from '../../src/screens/schedule/MonthPane';
import Page from '../layout/Page';
import { useBreakpoints } from '../layout/useBreakpoints';

/** A narrow window shows one view at a time, with a button that switches. */
export default function CalendarPage() {
  const { t } = useTranslation();
  // Read outside Page, so it has no `gutter` for the columns to extend into.
  const shell = useShell();
  if (!useBreakpoints().hasColumns) return <CalendarScreen />;
  return (
    <Page isWide title={t('sections.calendar')}>
      <ShellContext value={shell}>
        <View style={styles.row}>
          <View style={styles.month}>
            <MonthPane />
          </View>
          <View style={styles.agenda}>
            <AgendaPane />
          </View>
        </View>
      </ShellContext>
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  month: { flex: 1 },
  agenda: { flex: 1, marginLeft: -SPACING.md },
});
