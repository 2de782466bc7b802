// A PDF with its page count. A password is asked for when needed, and never stored.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import * as v from 'valibot';
import AppText from '../../components/AppText';
import { useSheets } from '../../components/sheets/SheetContext';
import { RADII, SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/AppContext';
import FileProblem from './FileProblem';

const passwordSchema = v.pipe(v.string(), v.nonEmpty('required'));

/** Shows the file at `uri` with the PdfView service. */
export default function PdfDocument({ uri }) {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const { PdfView } = useServices();
  const { askText } = useSheets();
  const [pageCount, setPageCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);
  const [password, setPassword] = useState('');
  const [problem, setProblem] = useState(null);

  async function handleEnterPassword() {
    const text = await askText({
      title: t('password.title'),
      label: t('password.label'),
      confirmLabel: t('password.open'),
      schema: passwordSchema,
      inputProps: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
    });
    if (!text) return;
    setPassword(text);
    setProblem(null);
  }

  if (problem === 'corrupt') return <FileProblem problem={problem} />;
  if (problem === 'password') {
    return (
      <FileProblem
        problem={password ? 'wrong_password' : 'password'}
        action={{ icon: 'key-outline', label: t('password.enter'), onPress: handleEnterPassword }}
      />
    );
  }
  return (
    <View style={styles.fill}>
      <PdfView
        uri={uri}
        password={password}
        onLoad={setPageCount}
        onPageChange={setPageNumber}
        onError={setProblem}
        style={[styles.fill, { backgroundColor: colors.neutralContainer }]}
      />
      {pageCount > 0 && (
        <View style={[styles.pageCounter, { backgroundColor: colors.backdrop }]}>
          <AppText variant="captionStrong" color="onGradient">
            {t('page', { pageNumber, pageCount })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pageCounter: {
    position: 'absolute',
    bottom: SPACING.lg,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
