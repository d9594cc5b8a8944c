import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppServicesProvider } from './src/components/app/AppServicesProvider';
import { CrashScreen } from './src/components/app/CrashScreen';
import { SessionRoot } from './src/components/app/SessionRoot';
import { DeviceProvider } from './src/device/DeviceContext';
import type { DeviceServices } from './src/device/deviceServices';
import { I18nProvider } from './src/i18n/I18nProvider';
import { ThemeProvider } from './src/theme';

export function App({ services }: { services: DeviceServices }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nProvider>
            <DeviceProvider services={services}>
              <ThemeProvider preference="system">
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <AppServicesProvider>
                    <SessionRoot />
                  </AppServicesProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </DeviceProvider>
          </I18nProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
