import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabIcon } from '../components/icons/TabIcon';
import { useUser } from '../context/useUser';
import { colors, textColors } from '../styles/colors';
import { fonts } from '../styles/type';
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
  const { tabs } = flowFor(useUser());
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
        },
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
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
