import { defineScreen } from '../../navigation/defineScreen';
import { DraftsScreen } from './DraftsScreen';

export const draftScreens = [
  defineScreen('Drafts', DraftsScreen, { module: 'tasks', action: 'write' }),
];
