import { defineScreen } from '../../navigation/defineScreen';
import { SearchScreen } from './SearchScreen';

export const searchScreens = [
  defineScreen('Search', SearchScreen, { module: 'site', action: 'read' }),
];
