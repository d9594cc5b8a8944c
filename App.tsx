import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppServicesProvider } from './src/components/app/AppServicesProvider';
import { CrashScreen } from './src/components/app/CrashScreen';
import { SessionRoot } from './src/components/app/SessionRoot';
import { DeviceProvider } from './src/device/DeviceContext';
import type { DeviceServices } from './src/device/deviceServices';
import { createI18n } from './src/i18n/createI18n';
import { ThemeProvider } from './src/theme';

export function App({ services }: { services: DeviceServices }) {
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <DeviceProvider services={services}>
              <ThemeProvider preference="system">
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <AppServicesProvider>
                    <SessionRoot />
                  </AppServicesProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </DeviceProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
