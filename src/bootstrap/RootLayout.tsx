import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SessionContext } from '../auth/session';
import { JournalProvider } from '../journal/JournalProvider';
import { RootStack } from '../navigation/RootStack';
import { BackupProvider } from '../screens/backup/BackupProvider';
import { DialogProvider } from '../ui/DialogProvider';
import { ToastProvider } from '../ui/ToastProvider';
import { PreferencesProvider } from './PreferencesProvider';
import { useStartup } from './use-startup';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const startup = useStartup();
  if (!startup) return null;
  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <KeyboardProvider>
        <PreferencesProvider initialPreferences={startup.preferences}>
          <SessionContext value={startup.sessionStore}>
            <JournalProvider>
              <ToastProvider>
                <DialogProvider>
                  <BackupProvider>
                    <RootStack />
                  </BackupProvider>
                </DialogProvider>
              </ToastProvider>
            </JournalProvider>
          </SessionContext>
        </PreferencesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
