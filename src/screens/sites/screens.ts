import { defineScreen } from '../../navigation/defineScreen';
import { SecretNotesScreen } from './SecretNotesScreen';
import { SiteCreateScreen } from './SiteCreateScreen';
import { SiteEditScreen } from './SiteEditScreen';

export const siteScreens = [
  defineScreen('SiteCreate', SiteCreateScreen, 'account'),
  defineScreen('SiteEdit', SiteEditScreen, {
    module: 'site',
    action: 'manage',
  }),
  defineScreen('SecretNotes', SecretNotesScreen, {
    module: 'secretNotes',
    action: 'read',
  }),
];
