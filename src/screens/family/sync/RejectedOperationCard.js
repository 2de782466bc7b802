// One refused entry: what was entered, why it was refused, and what to do with it.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import SummaryRow from '../../../components/SummaryRow';
import { SPACING } from '../../../constants/theme';
import { getDenialCode } from '../../../domain/permissions';
import { useClockValue } from '../../../hooks/useClock';
import { formatTimestamp } from '../../../utils/dateFormats';
import { describeRejection } from '../../../utils/errorMessages';
import { joinDetails } from '../../../utils/text';
import { summarizeOperation } from './operationSummary';

const ACCESS_REJECTION_CODES = ['not_member', 'role_forbidden', 'plan_lapsed'];

/** Without `onResend`, the entry can only be dismissed. */
export default function RejectedOperationCard({ records, access, syncOp, onResend, onDismiss }) {
  const { t } = useTranslation('sync');
  const { operation, rejection } = syncOp;
  const { title, amountPaise, action, appearance } = summarizeOperation(records, operation);
  const denialCode = useClockValue(() =>
    getDenialCode(access, operation.changes[0], new Date().toISOString()),
  );
  const isAccessRestored = ACCESS_REJECTION_CODES.includes(rejection.code) && denialCode === null;

  function buildLabels(label) {
    return { label, 'aria-label': `${label}: ${title}` };
  }

  return (
    <>
      <SummaryRow
        appearance={appearance}
        title={title}
        subtitle={joinDetails(action, formatTimestamp(operation.at))}
        amountPaise={amountPaise}
      />
      <View style={styles.body}>
        <AppText variant="caption" color={isAccessRestored ? 'success' : 'error'}>
          {isAccessRestored ? t('notSaved.accessRestored') : describeRejection(rejection, records)}
        </AppText>
        <View style={styles.buttons}>
          <Button
            variant="text"
            isCompact
            {...buildLabels(t('common:actions.dismiss'))}
            onPress={onDismiss}
          />
          {onResend && (
            <Button
              variant="tonal"
              isCompact
              icon="refresh"
              {...buildLabels(t('notSaved.resend'))}
              onPress={onResend}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
