// Checks the e-mailed code, and sends another on request.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../domain/familyLimits';
import { signInCodeSchema } from '../../../domain/familySchemas';
import { useCloudAction } from '../../../hooks/useCloudAction';
import { useSession } from '../../../hooks/useFamilyStores';
import { useNotices } from '../../../hooks/useNotices';
import { isRefusal } from '../../../services/firebase/cloudError';
import StatusHeader from '../StatusHeader';
import CodeInput from './CodeInput';
import { useCountdown } from './useCountdown';

// A new code replaces the previous one, so resending waits for that e-mail to arrive.
const RESEND_DELAY_SECONDS = 30;

function isCompleteCode(code) {
  return v.is(signInCodeSchema, code);
}

/** The last digit submits the code. */
export default function CodeStep({ email, onChangeEmail, onSignedIn }) {
  const { t, i18n } = useTranslation('signIn');
  const { requestCode, verifyCode } = useSession();
  const { showSuccess } = useNotices();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const { runAction, runningAction } = useCloudAction(setErrorMessage);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function submitCode(submittedCode) {
    if (!isCompleteCode(submittedCode)) return setErrorMessage(t('validation:codeInvalid'));
    return runAction('verify', async () => {
      setErrorMessage(null);
      await verifyCode(email, submittedCode).catch((error) => {
        if (isRefusal(error)) setCode('');
        throw error;
      });
      onSignedIn?.();
    });
  }

  function handleChange(nextCode) {
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(null);
    if (isCompleteCode(nextCode)) submitCode(nextCode);
  }

  function handleResend() {
    return runAction('resend', async () => {
      setErrorMessage(null);
      await requestCode(email, i18n.language);
      setCode('');
      restartCountdown();
      showSuccess(t('code.resent'));
    });
  }

  return (
    <>
      <StatusHeader
        icon="email-check-outline"
        title={t('code.title')}
        message={t('code.message', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      />
      <CodeInput
        label={t('code.label')}
        value={code}
        hasError={errorMessage !== null}
        onChange={handleChange}
        onSubmit={() => submitCode(code)}
      />
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button
        label={t('title')}
        isBusy={runningAction === 'verify'}
        onPress={() => submitCode(code)}
      />
      <View>
        <Button
          variant="text"
          label={
            remainingSeconds > 0
              ? t('code.resendIn', { seconds: remainingSeconds })
              : t('code.resend')
          }
          isDisabled={remainingSeconds > 0}
          isBusy={runningAction === 'resend'}
          onPress={handleResend}
        />
        <Button variant="text" label={t('code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
