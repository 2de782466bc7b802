// The tab bar: a filled icon for the open tab and outlines for the others.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';

const TAB_ICONS = {
  Home: 'home',
  Money: 'wallet',
  Vendors: 'storefront',
  Plan: 'calendar-month',
  More: 'view-grid',
};

/** Takes the props of React Navigation's `tabBar`; its height follows the text size. */
export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {state.routes.map(({ name, params }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={26}
              color={color}
            />
            <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
});
