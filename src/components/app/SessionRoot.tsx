import { useStore } from 'zustand';
import { useAppServices } from '../../hooks/app/useAppServices';
import { useThemePreference } from '../../hooks/app/useThemePreference';
import { RootNavigator } from '../../navigation/RootNavigator';
import { usePendingLink } from '../../navigation/usePendingLink';
import { ThemeProvider } from '../../theme';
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
  const navigator = (
    <RootNavigator isSignedIn={user !== undefined} {...pendingLink} />
  );

  return (
    <ThemeProvider preference={themePreference}>
      <UiProvider>
        {user ? (
          <AccountProvider key={user.id} user={user}>
            <SiteProvider>{navigator}</SiteProvider>
          </AccountProvider>
        ) : (
          navigator
        )}
      </UiProvider>
    </ThemeProvider>
  );
}
