import { defineScreen } from '../../navigation/defineScreen';
import { HomeScreen } from './HomeScreen';
import { RecordRedirectScreen } from './RecordRedirectScreen';

export const homeScreens = [
  defineScreen('Home', HomeScreen, 'account'),
  defineScreen('RecordRedirect', RecordRedirectScreen, 'account', {
    animation: 'none',
  }),
];
