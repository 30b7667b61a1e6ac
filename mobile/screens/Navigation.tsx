import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSession } from '../context/session';
import { UserContext } from '../context/useUser';
import { colors } from '../styles/colors';
import { flowFor } from './flows';
import { navigationRef, useLinking } from './linking';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.blue,
    background: colors.page,
  },
};

export function Navigation(): ReactNode {
  const { t, i18n } = useTranslation();
  const user = useSession(state => state.user);
  const flow = useMemo(() => flowFor(user), [user]);
  const linking = useLinking(user);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = i18n.language;
  }, [i18n.language]);

  return (
    <UserContext value={user}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        documentTitle={{
          formatter: options =>
            [options?.title, t('common.appName')].filter(Boolean).join(' · '),
        }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {/* A new key drops every open screen when the user changes. */}
          <Stack.Group navigationKey={user?.id ?? 'signed-out'}>
            {user && <Stack.Screen name="Tabs" component={Tabs} />}
            {Object.entries(flow.screens).map(([name, { component }]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component as ComponentType}
              />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </UserContext>
  );
}
