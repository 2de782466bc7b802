// Sign-in by e-mailed code. It brings no screen of its own, so any shell can frame it.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import { useSession } from '../../../hooks/useFamilyStores';
import StatusHeader from '../StatusHeader';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

/** The optional `onSignedIn` runs once the account is stored. */
export default function SignInForm({ onSignedIn }) {
  const { t } = useTranslation('signIn');
  const isAvailable = useSession((state) => state.isAvailable);
  const [{ email, isCodeSent }, setRequest] = useState({ email: '', isCodeSent: false });

  return (
    <Card style={styles.card}>
      {!isAvailable && (
        <StatusHeader
          icon="cloud-off-outline"
          tone="neutral"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
        />
      )}
      {isAvailable && !isCodeSent && (
        <EmailStep
          defaultEmail={email}
          onSent={(sentEmail) => setRequest({ email: sentEmail, isCodeSent: true })}
        />
      )}
      {isCodeSent && (
        <CodeStep
          email={email}
          onChangeEmail={() => setRequest({ email, isCodeSent: false })}
          onSignedIn={onSignedIn}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', maxWidth: 460 },
});
