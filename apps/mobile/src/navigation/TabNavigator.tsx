import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
} from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, createStyles, fonts, Icon, spacing, useTheme } from '../design';
import { features } from './features';
import type { TabParamList, TabRoute } from './types';

const TAB_BAR_HEIGHT = 60;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();
const tabs = features.flatMap(feature => feature.tab ?? []);

function TabIcon({ tab, isFocused }: { tab: TabRoute; isFocused: boolean }) {
  const styles = useStyles();
  const { useBadgeCount = () => 0 } = tab;
  const count = useBadgeCount();
  return (
    <View>
      <Icon icon={tab.icon} color={isFocused ? 'primary' : 'textTertiary'} />
      {count > 0 && (
        <View style={styles.badge}>
          <Badge solid label={count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count} />
        </View>
      )}
    </View>
  );
}

/** Adds the badge's count to the accessibility label, which replaces the content on iOS. */
function TabButton({ tab, buttonProps }: { tab: TabRoute; buttonProps: BottomTabBarButtonProps }) {
  const { t } = useTranslation();
  const { useBadgeCount = () => 0 } = tab;
  const count = useBadgeCount();
  const label = buttonProps['aria-label'] ?? t(tab.labelKey);
  const badgeProps = count > 0 && { 'aria-label': t('home.tabWithBadge', { label, count }) };
  return <PlatformPressable {...buttonProps} {...badgeProps} />;
}

export function TabNavigator() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        // The bar's height is fixed, as in the system's own tab bars.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textTertiary,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {tabs.map(tab => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={{
            title: t(tab.labelKey),
            tabBarButton: buttonProps => <TabButton tab={tab} buttonProps={buttonProps} />,
            tabBarIcon: ({ focused }) => <TabIcon tab={tab} isFocused={focused} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = createStyles(() => ({
  bar: { paddingTop: spacing.xs },
  label: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
  badge: { position: 'absolute', top: -7, start: 15, width: 44, alignItems: 'flex-start' },
}));
