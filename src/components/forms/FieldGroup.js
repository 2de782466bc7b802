// A label above a group of controls, with their error below.

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import FieldMessage from './FieldMessage';

/** For fields that are not a single framed input, such as chips or a tile grid. */
export default function FieldGroup({ label, error, hint, children }) {
  return (
    <View style={styles.group}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
