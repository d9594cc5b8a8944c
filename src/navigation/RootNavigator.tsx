import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { BackGestureProvider } from '../components/ui/BackGestureProvider';
import { SheetHost } from '../components/ui/SheetHost';
import { useTheme } from '../theme';
import type { RootStackParamList } from './routes';
import { screens } from './screens';
import type { PendingLink } from './usePendingLink';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A sheet rendered beside a `Screen` also needs the account, site and navigation contexts.
function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}) {
  const screen = screens.find(({ name }) => name === route.name);
  return (
    <BackGestureProvider isEnabled={screen?.options?.gestureEnabled ?? true}>
      <SheetHost>{children}</SheetHost>
    </BackGestureProvider>
  );
}

export function RootNavigator({
  isSignedIn,
  link,
  clearLink,
}: { isSignedIn: boolean } & PendingLink) {
  const { colors, scheme } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, scheme],
  );

  useEffect(() => {
    const needsAccount = link?.name !== 'SignUp';
    if (!link || !isReady || (needsAccount && !isSignedIn)) {
      return;
    }
    if (needsAccount === isSignedIn) {
      navigationRef.dispatch(CommonActions.navigate(link.name, link.params));
    }
    clearLink();
  }, [link, clearLink, isReady, isSignedIn, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={isSignedIn ? 'Home' : 'SignIn'}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
      >
        {screens
          .filter(screen => (screen.access !== 'signedOut') === isSignedIn)
          .map(({ name, component, options }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={options}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
