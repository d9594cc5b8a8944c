import { defineScreen } from '../../navigation/defineScreen';
import { AboutScreen } from './AboutScreen';
import { AccountDeleteScreen } from './AccountDeleteScreen';
import { LicensesScreen } from './LicensesScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { RemindersScreen } from './RemindersScreen';
import { SettingsScreen } from './SettingsScreen';
import { SiteDeleteScreen } from './SiteDeleteScreen';
import { StorageScreen } from './StorageScreen';

export const settingsScreens = [
  defineScreen('Settings', SettingsScreen, 'account'),
  defineScreen('Reminders', RemindersScreen, 'account'),
  defineScreen('Storage', StorageScreen, 'account'),
  defineScreen('Privacy', PrivacyScreen, 'account'),
  defineScreen('About', AboutScreen, 'account'),
  defineScreen('Licenses', LicensesScreen, 'account'),
  // Not a site screen, because it stays mounted until after its site is gone.
  defineScreen('SiteDelete', SiteDeleteScreen, 'account'),
  defineScreen('AccountDelete', AccountDeleteScreen, 'account'),
];
