import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../device/DeviceContext';
import { useAppServices } from '../../hooks/app/useAppServices';
import { useThemePreference } from '../../hooks/app/useThemePreference';
import { RootNavigator } from '../../navigation/RootNavigator';
import { usePendingLink } from '../../navigation/usePendingLink';
import { ThemeProvider } from '../../theme';
import { ReminderScheduler } from '../reminders/ReminderScheduler';
import { UiProvider } from '../ui';
import { AccountProvider } from './AccountProvider';
import { SiteProvider } from './SiteProvider';

export function SessionRoot() {
  const user = useStore(
    useAppServices().sessionStore,
    state => state.session?.user,
  );
  const [themePreference] = useThemePreference();
  const pendingLink = usePendingLink();
  const { notifier, applyNativeTheme } = useDevice();
  const isSignedIn = user !== undefined;
  const navigator = <RootNavigator isSignedIn={isSignedIn} {...pendingLink} />;

  useEffect(
    () => applyNativeTheme(themePreference),
    [applyNativeTheme, themePreference],
  );

  useEffect(() => {
    if (!isSignedIn) {
      notifier
        ?.clearReminders()
        .catch((error: unknown) =>
          console.warn('Failed to clear reminders', error),
        );
    }
  }, [isSignedIn, notifier]);

  return (
    <ThemeProvider preference={themePreference}>
      <UiProvider>
        {user ? (
          <AccountProvider key={user.id} user={user}>
            <SiteProvider>
              {navigator}
              {notifier && <ReminderScheduler notifier={notifier} />}
            </SiteProvider>
          </AccountProvider>
        ) : (
          navigator
        )}
      </UiProvider>
    </ThemeProvider>
  );
}
