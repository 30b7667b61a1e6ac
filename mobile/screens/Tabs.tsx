import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCallback, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabIcon } from '../components/icons/TabIcon';
import { useAlerts } from '../context/useAlerts';
import { useUser } from '../context/useUser';
import { colors, textColors } from '../styles/colors';
import { COLUMN_WIDTH } from '../styles/layout';
import { fonts } from '../styles/type';
import { useAppNavigation } from '../utils/useAppNavigation';
import { flowFor } from './flows';

const BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator();

const iconNamed = (name: string) =>
  function drawIcon({ color }: { color: string }): ReactNode {
    return <TabIcon name={name} color={color} />;
  };

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const navigation = useAppNavigation();
  const user = useUser();
  const { tabs } = flowFor(user);
  const openChild = useCallback(
    (studentId: string) => navigation.push('ChildDetail', { studentId }),
    [navigation],
  );
  useAlerts(user.role === 'parent' && user.notificationsEnabled, openChild);

  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: textColors.blue,
        tabBarInactiveTintColor: textColors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.semibold,
          fontSize: 11,
          lineHeight: 16,
          // An admin has five tabs, whose labels need the padding on a small phone.
          maxWidth: 120,
          marginHorizontal: -5,
        },
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          paddingHorizontal: Math.max(width - COLUMN_WIDTH, 0) / 2,
          borderTopColor: colors.divider,
        },
      }}
    >
      {Object.entries(tabs).map(([name, { component, label, icon }]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={{ tabBarLabel: t(label), tabBarIcon: iconNamed(icon) }}
        />
      ))}
    </Tab.Navigator>
  );
}
