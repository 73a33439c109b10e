import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './components/CrashScreen';
import { MessageBanner } from './components/MessageBanner';
import { RootNavigator } from './navigation/RootNavigator';
import { StartUp } from './start-up';
import { whenRestored } from './stores/frame/saved-store';
import { restoreSession } from './stores/session';
import { palette } from './theme';

void preventAutoHideAsync();

export function App(): ReactNode {
  const [restored, setRestored] = useState(false);

  // Only the phone's own storage is waited for, never the network.
  useEffect(() => {
    void whenRestored()
      .then(restoreSession)
      .finally(() => {
        setRestored(true);
        void hideAsync();
      });
  }, []);

  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {restored && (
          <CrashScreen>
            <RootNavigator>
              <MessageBanner />
              <StartUp />
            </RootNavigator>
          </CrashScreen>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: palette.ground } });
