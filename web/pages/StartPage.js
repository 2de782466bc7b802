// Sign-in, then the account's invitations and weddings.

import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../../src/components/AppText';
import { RADII, SPACING } from '../../src/constants/theme';
import { useSession } from '../../src/hooks/useFamilyStores';
import SessionExpiredBanner from '../../src/screens/family/SessionExpiredBanner';
import SignInForm from '../../src/screens/family/signIn/SignInForm';
import { useOpenWedding } from '../../src/screens/family/weddings/useOpenWedding';
import WeddingChooser from '../../src/screens/family/weddings/WeddingChooser';
import BrandScreen from '../../src/screens/onboarding/BrandScreen';
import { useRouteTitle } from '../navigation/documentTitle';

// Only after a sign-in on this page; otherwise closing a download would reopen it.
function useOpenOnlyWedding() {
  const { account, memberships, invitations } = useSession();
  const [wasSignedOut] = useState(account === null);
  const openWedding = useOpenWedding();
  const readyMemberships = memberships?.filter(({ is_ready }) => is_ready);
  const hasOneChoice = readyMemberships?.length === 1 && invitations.length === 0;
  const workspaceId = wasSignedOut && hasOneChoice && readyMemberships[0].workspace_id;

  const openOnlyWedding = useEffectEvent(() =>
    openWedding({ userId: account.userId, workspaceId }),
  );
  useEffect(() => {
    if (workspaceId) openOnlyWedding();
  }, [workspaceId]);
}

/** An account with one wedding and no invitation goes straight to that wedding. */
export default function StartPage() {
  const { t } = useTranslation('web');
  const { colors } = useTheme();
  const account = useSession((state) => state.account);
  useRouteTitle(t(account ? 'family:weddings.title' : 'signIn:title'));
  useOpenOnlyWedding();

  return (
    <BrandScreen>
      <SessionExpiredBanner />
      {account ? (
        <View style={[styles.panel, { backgroundColor: colors.background }]}>
          <WeddingChooser />
        </View>
      ) : (
        <SignInForm />
      )}
      <AppText variant="caption" color="onGradient" align="center" style={styles.note}>
        {t('startOnPhone')}
      </AppText>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.sheet },
  note: { marginBottom: 2 * SPACING.xl },
});
