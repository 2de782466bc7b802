// Asks a yes-or-no question.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import IconDisc from '../IconDisc';
import SheetContent from './SheetContent';

/**
 * `tone` is primary, warning or error. A warning makes cancelling the prominent choice, and an
 * error draws the confirmation as destructive. `details` is shown between message and buttons.
 */
export default function ConfirmationSheet({
  icon = 'alert-outline',
  tone = 'primary',
  title,
  message,
  details,
  confirmLabel,
  cancelLabel,
  onClose,
}) {
  const { t } = useTranslation();
  const confirmProps = { label: confirmLabel, onPress: () => onClose(true) };
  const cancelProps = { label: cancelLabel ?? t('actions.cancel'), onPress: () => onClose(false) };
  const [firstButton, secondButton] =
    tone === 'warning' ? [cancelProps, confirmProps] : [confirmProps, cancelProps];
  const buttons = (
    <>
      <Button variant={tone === 'error' ? 'danger' : 'primary'} {...firstButton} />
      <Button variant="tonal" {...secondButton} />
    </>
  );
  return (
    <SheetContent footer={buttons}>
      <View style={styles.question}>
        <IconDisc icon={icon} color={tone} size={60} />
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {details}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  question: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
