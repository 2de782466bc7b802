// One row of a card or list.

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const MIN_TEXT_WIDTH = 108;
const MAX_LINE_COUNT = 3;

/**
 * `leading` (a disc) and `trailing` (an amount, a badge) are part of the pressable area, and
 * `children` go under the subtitle. `control` (before) and `action` (after) are separate buttons.
 * Below `minTextWidth`, `trailing` wraps under the text, so an amount is never truncated. An
 * `indicator` (an icon) stays beside the text.
 */
export default function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  control,
  action,
  indicator,
  hasChevron,
  minTextWidth = MIN_TEXT_WIDTH,
  children,
  ...touchableProps
}) {
  const { fontScale } = useWindowDimensions();
  const maxLineCount = Math.ceil(MAX_LINE_COUNT * fontScale);
  const Body = touchableProps.onPress ? Touchable : View;
  return (
    <View style={[styles.row, control && styles.rowWithControl, action && styles.rowWithAction]}>
      {control}
      <Body
        style={[styles.body, control && styles.bodyAfterControl, action && styles.bodyBeforeAction]}
        {...touchableProps}
      >
        {leading}
        <View style={styles.content}>
          <View style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
            <AppText variant="bodyStrong" color={titleColor} numberOfLines={maxLineCount}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
                {subtitle}
              </AppText>
            )}
            {children}
          </View>
          {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {indicator}
        {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
      </Body>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithControl: { paddingLeft: SPACING.xs },
  rowWithAction: { paddingRight: SPACING.md },
  body: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  bodyAfterControl: { paddingLeft: 0 },
  bodyBeforeAction: { paddingRight: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  trailing: { marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
});
