import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../components/toast';
import { useAppSelector } from '../hooks/useAppSelector';
import { PhotoRecovery } from '../pages/activity/photos/PhotoRecovery';
import { PhotosAhead } from '../pages/activity/photos/PhotosAhead';
import { Routes } from '../routes/Routes';
import { fontFiles } from '../theme/fonts';
import { paperTheme } from '../theme/themes';
import { AutoSync } from './AutoSync';
import { FirstRunContext, useStoredFirstRun } from './firstRun';
import { LanguageSender } from './LanguageSender';
import { UnreadableScreen } from './UnreadableScreen';

void SplashScreen.preventAutoHideAsync();

/** What surrounds every screen. The splash stays until the fonts and the stored account are read. */
export function Shell(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const status = useAppSelector(({ session }) => session.status);
  const firstRun = useStoredFirstRun();
  const ready = status !== 'opening' && firstRun !== undefined && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="dark" />
            {status === 'signedIn' && (
              <>
                <AutoSync />
                <LanguageSender />
                <PhotoRecovery />
                <PhotosAhead />
              </>
            )}
            <FirstRunContext value={firstRun}>
              {status === 'unreadable' ? <UnreadableScreen /> : <Routes />}
            </FirstRunContext>
            <ToastHost />
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
