// The bar of a stacked screen: back or close, a title and actions.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Gradient from '../Gradient';
import IconButton from '../IconButton';

const MIN_CENTERED_WIDTH = 360;

/** `actions` are the props of IconButtons; falsy ones are skipped. `isModal` shows close for back. */
export default function TopBar({ title, actions = [], isGradient, isModal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const color = isGradient ? 'onGradient' : 'text';
  const visibleActions = actions.filter(Boolean);
  // Equal sides centre the title; on a narrow screen it needs that space.
  const sideButtonCount = width < MIN_CENTERED_WIDTH ? 1 : Math.max(1, visibleActions.length);
  const sideStyle = { minWidth: MIN_TOUCH_SIZE * sideButtonCount };

  const bar = (
    <View style={[styles.bar, { paddingTop: top + SPACING.xs }]}>
      <View style={sideStyle}>
        <IconButton
          icon={isModal ? 'close' : 'arrow-left'}
          label={t(isModal ? 'actions.close' : 'actions.back')}
          color={color}
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText
        role="heading"
        variant="subheading"
        color={color}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.actions, sideStyle]}>
        {visibleActions.map((action) => (
          <IconButton
            key={action.label}
            color={isGradient ? 'onGradient' : 'primary'}
            {...action}
          />
        ))}
      </View>
    </View>
  );
  return isGradient ? <Gradient isHorizontal>{bar}</Gradient> : bar;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1, minWidth: 0 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
