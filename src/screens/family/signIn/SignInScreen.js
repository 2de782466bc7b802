// Signs in, then shows the account's invitations and weddings.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText';
import Garland from '../../../components/Garland';
import ScrollScreen from '../../../components/layout/ScrollScreen';
import { SPACING } from '../../../constants/theme';
import { useSession } from '../../../hooks/useFamilyStores';
import WeddingsScreen from '../weddings/WeddingsScreen';
import SignInForm from './SignInForm';

/** When `params.next` is "back", signing in returns to the previous screen instead. */
export default function SignInScreen({ params }) {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();
  const { account, isAvailable } = useSession();
  const { width } = useWindowDimensions();
  // A signed-in user gets no form: changing accounts starts with signing out.
  const [shouldGoBack] = useState(params.next === 'back' && account === null);

  function handleSignedIn() {
    if (shouldGoBack && navigation.isFocused()) navigation.goBack();
  }

  if (account && !shouldGoBack) return <WeddingsScreen />;
  return (
    <ScrollScreen
      title={t('title')}
      hero={
        <View style={styles.garland}>
          <Garland width={width} />
        </View>
      }
    >
      <SignInForm onSignedIn={handleSignedIn} />
      {isAvailable && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('privacy')}
        </AppText>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  garland: { marginHorizontal: -SPACING.screen, overflow: 'hidden' },
});
