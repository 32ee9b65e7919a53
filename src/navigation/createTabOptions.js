import Ionicons from '@react-native-vector-icons/ionicons/static';

import {sizes, spacing, typography} from '../constants/theme';

/** The focused tab's options style the whole bar, so each tab has `colors`. */
export default function createTabOptions(iconName, colors, insets) {
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textSecondary,
    // Four scaled labels do not fit across a phone.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {...typography.badge, fontWeight: 'normal'},
    tabBarStyle: {
      height: sizes.tabBar + insets.bottom,
      paddingTop: spacing.xxs,
      borderTopWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      elevation: 0,
    },
    tabBarIcon: ({focused, color}) => (
      <Ionicons
        aria-hidden
        name={focused ? iconName : `${iconName}-outline`}
        size={sizes.icon.lg}
        color={color}
      />
    ),
  };
}
