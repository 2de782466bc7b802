// A label above a group of controls, with their error below.

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import FieldMessage from './FieldMessage';

/** For chips or a tile grid. `action` holds the props of a Button beside the label. */
export default function FieldGroup({ label, error, hint, action, children }) {
  return (
    <View style={styles.group}>
      <View style={[styles.header, action && styles.headerWithAction]}>
        <AppText variant="captionStrong" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {action && <Button variant="text" isCompact {...action} />}
      </View>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  headerWithAction: { marginVertical: -SPACING.sm, marginRight: -SPACING.lg },
  label: { flexGrow: 1, flexShrink: 1 },
});
