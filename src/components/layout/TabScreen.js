// A top-level screen with a large title.

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Screen from './Screen';
import { useShell } from './ShellContext';

/** `actions` are the props of IconButtons; falsy ones are skipped. `toolbar` stays under the title. */
export default function TabScreen({ title, actions = [], toolbar, children }) {
  const { top } = useSafeAreaInsets();
  const { banner, frames } = useShell();
  if (frames)
    return (
      <frames.Screen title={title} actions={actions} toolbar={toolbar}>
        {children}
      </frames.Screen>
    );

  return (
    <Screen>
      <View style={[styles.header, { paddingTop: top + SPACING.sm }]}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          {actions.filter(Boolean).map((action) => (
            <IconButton key={action.label} {...action} />
          ))}
        </View>
        {banner}
        {toolbar}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
  titleRow: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1 },
});
