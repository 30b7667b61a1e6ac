import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from './components/ConfirmHost';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { watchConnection } from './context/connection';
import { restoreSession, useSession } from './context/session';
import { Navigation } from './screens/Navigation';
import { layout } from './styles/layout';
import { fontFiles } from './styles/type';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const restored = useSession(state => state.restored);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreSession();
    return watchConnection();
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <SafeAreaProvider>
      {/* eslint-disable-next-line react/style-prop-object -- here it names a theme */}
      <StatusBar style="dark" />
      <View role="main" style={layout.page}>
        <ErrorBoundary>{ready && <Navigation />}</ErrorBoundary>
        <ConfirmHost />
        <ToastHost />
      </View>
    </SafeAreaProvider>
  );
}
