import { defineScreen } from '../../navigation/defineScreen';
import { AttentionScreen } from './AttentionScreen';
import { HomeScreen } from './HomeScreen';
import { RecordRedirectScreen } from './RecordRedirectScreen';

export const homeScreens = [
  defineScreen('Home', HomeScreen, 'account'),
  defineScreen('Attention', AttentionScreen, 'account'),
  defineScreen('RecordRedirect', RecordRedirectScreen, 'account', {
    animation: 'none',
  }),
];
